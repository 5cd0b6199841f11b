import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE } from '@/domain/time';
import { call } from '@/services/call';

import { useOnReconnect } from './useNetwork';

async function fetchClockOffset(): Promise<number> {
  const { now } = await call('getServerTime', {});
  // Whole minutes, so that network latency on a correct clock causes no render.
  return Math.round((now - Date.now()) / MINUTE) * MINUTE;
}

/** The server's time, or the device's until the server answers. Updated each minute and on a return to the app. */
export function useServerNow(): number {
  const { data: offset, refetch } = useQuery({
    queryKey: ['clockOffset'],
    queryFn: fetchClockOffset,
    initialData: 0,
  });
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useOnReconnect(() => {
    setDeviceNow(Date.now());
    // Every mounted list runs this, and they share one request.
    void refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return deviceNow + offset;
}
