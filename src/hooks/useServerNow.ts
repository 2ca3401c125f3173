import { useEffect, useState } from 'react';

import { useServerClock } from '@/store/serverClock';

/** Returns the server's current time in epoch milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const skewMs = useServerClock((clock) => clock.skewMs);
  const [deviceNow, setDeviceNow] = useState(() => Date.now());

  useEffect(() => {
    const interval = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return deviceNow + skewMs;
}
