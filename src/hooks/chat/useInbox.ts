import { useEffect, useState } from 'react';

import type { SupportThread } from '@/domain/chat/chat';
import { SECOND } from '@/domain/time';
import { watchInbox } from '@/services/chat/threads';
import type { Paged } from '@/types/live';

import { usePaged } from '../usePaged';

const TICK = 30 * SECOND;

/** `now` ticks, so that waiting times grow on an open screen. */
export function useInbox(resolved: boolean): { threads: Paged<SupportThread>; now: number } {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK);
    return () => clearInterval(timer);
  }, []);
  return { threads: usePaged(['inbox', resolved], (count) => watchInbox(resolved, count)), now };
}
