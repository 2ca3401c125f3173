import { StyleSheet, View } from 'react-native';

import { formats, type PoolFormat } from '@/constants/formats';
import { palette, radii } from '@/constants/theme';
import { applyOpacity } from '@/utils/color';

import { Icon, type IconName } from './Icon';

type FormatIconProps = {
  format: PoolFormat;
  /** Replaces the format's own icon. */
  icon?: IconName;
  size?: number;
  /** Makes the circle translucent white, for use on the format's own color. */
  isOnColor?: boolean;
};

export function FormatIcon({
  format,
  icon = formats[format].icon,
  size = 38,
  isOnColor = false,
}: FormatIconProps) {
  const backgroundColor = isOnColor ? applyOpacity(palette.white, 0.2) : formats[format].color;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.54} color="textOnColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
