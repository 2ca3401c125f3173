import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServerClock } from '@/store/serverClock';

/** Returns the server's current time in epoch milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const skewMs = useServerClock((clock) => clock.skewMs);
  const [deviceNow, setDeviceNow] = useState(() => Date.now());

  useEffect(() => {
    const readClock = () => setDeviceNow(Date.now());
    const interval = setInterval(readClock, intervalMs);
    // Timers stop in the background, so a return would show the old time until the next tick.
    const unsubscribe = focusManager.subscribe(readClock);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);

  return deviceNow + skewMs;
}
