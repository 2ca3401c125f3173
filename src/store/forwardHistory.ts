import { create } from 'zustand';

import type { StackLocation } from '@/utils/stackLocations';

import { registerUserStore } from './userData';

type ForwardHistory = {
  /** The screens that Back closed, the latest last. */
  locations: StackLocation[];
  /** True between a forward swipe and the push that it causes. */
  isGoingForward: boolean;
};

export const useForwardHistory = create<ForwardHistory>(() => ({
  locations: [],
  isGoingForward: false,
}));

registerUserStore(useForwardHistory);

/** Adds the screen that one Back closed. Any other change of screen clears the history. */
export function recordStackChange(previous: StackLocation[], current: StackLocation[]): void {
  const { locations, isGoingForward } = useForwardHistory.getState();
  const isPrefix = current.every(({ id }, index) => id === previous[index]?.id);
  const closedLocations = previous.slice(current.length);
  if (isPrefix && closedLocations.length === 0) return;

  if (isPrefix && closedLocations.length === 1) {
    useForwardHistory.setState({ locations: [...locations, ...closedLocations] });
  } else {
    useForwardHistory.setState({
      locations: isGoingForward ? locations : [],
      isGoingForward: false,
    });
  }
}

/** Removes and returns the location that a forward swipe opens. */
export function takeForwardLocation(): StackLocation | undefined {
  const { locations } = useForwardHistory.getState();
  const location = locations.at(-1);
  if (location)
    useForwardHistory.setState({ locations: locations.slice(0, -1), isGoingForward: true });
  return location;
}
