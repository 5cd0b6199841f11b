import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** The text once typing has paused, so that a search does not ask the server at every key. */
export function useSettledText(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(typed), typed ? TYPING_PAUSE : 0);
    return () => clearTimeout(pause);
  }, [typed]);
  return settled;
}
