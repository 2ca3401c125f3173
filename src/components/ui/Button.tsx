import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'textInverse',
  outlined: 'text',
  text: 'text',
  destructive: 'textInverse',
  destructiveText: 'error',
  onColor: 'textOnHighlight',
} as const satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

const FILLED_VARIANTS: ButtonVariant[] = ['filled', 'destructive', 'onColor'];

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  const hasFill = FILLED_VARIANTS.includes(variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && (hasFill ? styles.disabledFill : styles.disabledOutline),
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant="label" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabledFill: { backgroundColor: colors.border },
  disabledOutline: { borderColor: colors.border },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.text },
  outlined: { borderWidth: 1, borderColor: colors.text },
  text: {},
  destructive: { backgroundColor: colors.error },
  destructiveText: {},
  onColor: { backgroundColor: palette.white },
}));
