import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { transition } from '@/constants/theme';

type SlidingIndicatorProps = { offset: number; width: number; style: StyleProp<ViewStyle> };

/** The selection marker of a row of options. It animates to `offset` from the row's start. */
export function SlidingIndicator({ offset, width, style }: SlidingIndicatorProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, transition) }],
  }));
  return <Animated.View style={[styles.indicator, { width }, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
