import { create } from 'zustand';

/** Smaller differences are network latency, and would make countdowns jitter. */
const SKEW_TOLERANCE_MS = 1000;

export const useServerClock = create(() => ({ skewMs: 0 }));

export function recordServerTime(serverTimeMs: number): void {
  const skewMs = serverTimeMs - Date.now();
  if (Math.abs(skewMs - useServerClock.getState().skewMs) > SKEW_TOLERANCE_MS) {
    useServerClock.setState({ skewMs });
  }
}

/** Returns the server's current time in epoch milliseconds. */
export function getServerNow(): number {
  return Date.now() + useServerClock.getState().skewMs;
}
