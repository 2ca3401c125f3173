import { Text, type TextProps, type TextStyle } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
