import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: 'information-circle', color: 'text', background: 'surface' },
  warning: { icon: 'warning', color: 'warning', background: 'warningSurface' },
  error: { icon: 'alert-circle', color: 'error', background: 'errorSurface' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; background: ColorName }>;

type BannerProps = {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({ message, title, tone = 'info', icon, action, onDismiss }: BannerProps) {
  const { colors } = useTheme();
  const appearance = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[appearance.background] }]}>
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.color} style={styles.icon} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : undefined} style={!action && styles.lastRow}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText>{message}</AppText>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={20}
          color="textSecondary"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  icon: { marginTop: spacing.md },
  content: { flex: 1, paddingTop: spacing.md, paddingLeft: spacing.sm, paddingRight: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  action: { alignSelf: 'flex-start', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
