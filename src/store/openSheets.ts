import { create } from 'zustand';

export const useOpenSheets = create(() => ({ count: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
}
