import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, transition, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity } from '@/utils/color';

type ProgressBarProps = { label: string; value: number; max: number; color?: ColorName };

export function ProgressBar({ label, value, max, color = 'text' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, transition),
  }));
  const trackColor = applyOpacity(colors[color], color === 'textOnColor' ? 0.3 : 0.1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
});
