import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity } from '@/utils/color';

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** Translucent, so it is visible on both the background and a card. */
export function SkeletonBlock({
  width,
  height = 14,
  radius = radii.badge,
  style,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors.text, 0.12);
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}
