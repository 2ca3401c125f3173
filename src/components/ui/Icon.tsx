import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

/** Hidden from screen readers: the enclosing control or adjacent text carries the meaning. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
