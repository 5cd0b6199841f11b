import { useEffect, useState } from 'react';

import { MINUTE } from '@/domain/time';

import { useOnReconnect } from '../useNetwork';

/** The time, read again each minute and whenever the app comes to the front. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useOnReconnect(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
