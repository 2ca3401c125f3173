import { View } from 'react-native';

import { fonts, palette, radii, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

const LABEL_COLORS = {
  highlight: 'textOnHighlight',
  neutral: 'textSecondary',
  success: 'success',
  error: 'error',
} as const satisfies Record<string, ColorName>;

export type BadgeTone = keyof typeof LABEL_COLORS;

export function Badge({ label, tone = 'highlight' }: { label: string; tone?: BadgeTone }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="overline" color={LABEL_COLORS[tone]} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.badge,
  },
  label: { fontFamily: fonts.medium, fontSize: 12, letterSpacing: 0.3 },
  highlight: { backgroundColor: palette.highlight },
  neutral: { borderColor: colors.borderStrong },
  success: { backgroundColor: colors.successSurface },
  error: { backgroundColor: colors.errorSurface },
}));
