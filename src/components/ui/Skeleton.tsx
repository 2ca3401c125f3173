import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

type SkeletonProps = { children: ReactNode; label?: string; style?: StyleProp<ViewStyle> };

/** Pulses its SkeletonBlock children together and presents them as one loading indicator. */
export function Skeleton({ children, label = 'Loading', style }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
