import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { transition } from '@/constants/theme';

type Edge = 'left' | 'right';

export const COMMIT_DISTANCE = 80;

/** Android's gesture navigation keeps about 24 to 40 points at each edge for its own Back. */
const ZONE_WIDTH = Platform.OS === 'android' ? 56 : 28;
const ZONES = { left: { left: 0, width: ZONE_WIDTH }, right: { right: 0, width: ZONE_WIDTH } };
const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DRIFT = 12;

/** A pan from `edge` toward the center, which calls `onSwipe` if released past COMMIT_DISTANCE. */
export function useEdgeSwipe(edge: Edge, isEnabled: boolean, onSwipe: () => void) {
  const distance = useSharedValue(0);
  const fingerY = useSharedValue(0);

  const gesture = useMemo(() => {
    const direction = edge === 'left' ? 1 : -1;
    return (
      Gesture.Pan()
        .withTestId(`${edge}-edge-swipe`)
        .enabled(isEnabled)
        // A hit slop, unlike an overlay view, leaves taps in the zone to the controls under it.
        .hitSlop(ZONES[edge])
        .activeOffsetX(direction * ACTIVATION_DISTANCE)
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .onUpdate((event) => {
          distance.set(Math.max(0, direction * event.translationX));
          fingerY.set(event.y);
        })
        .onEnd((event, isCompleted) => {
          if (isCompleted && direction * event.translationX >= COMMIT_DISTANCE) {
            scheduleOnRN(onSwipe);
          }
          distance.set(withTiming(0, transition));
        })
    );
  }, [edge, isEnabled, onSwipe, distance, fingerY]);

  return { edge, gesture, distance, fingerY };
}
