import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  variant?: 'filled' | 'outlined';
  isPadded?: boolean;
  onPress?: () => void;
  /** Names a pressable card. Without it, screen readers read the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'filled',
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card },
  filled: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.borderStrong },
  padded: { padding: spacing.md },
}));
