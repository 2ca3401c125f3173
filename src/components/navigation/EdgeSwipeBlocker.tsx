import { use, useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EdgeSwipeContext } from '@/contexts/EdgeSwipeContext';

/** Wraps a horizontal scroll view, so that a drag that starts on it scrolls even near an edge. */
export function EdgeSwipeBlocker({ children }: { children: ReactElement }) {
  const edgeGestures = use(EdgeSwipeContext);
  const scrollGesture = useMemo(
    () => Gesture.Native().blocksExternalGesture(...edgeGestures),
    [edgeGestures],
  );
  return <GestureDetector gesture={scrollGesture}>{children}</GestureDetector>;
}
