import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { FormatIcon } from '@/components/ui/FormatIcon';
import type { IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useMarkRead } from '@/hooks/notifications/useNotifications';
import type { Schema } from '@/services/api/types';
import { formatTime } from '@/utils/formatTime';
import { getNotificationHref } from '@/utils/notificationHref';

type Notification = Schema<'NotificationPublic'>;

const KINDS: Record<Notification['kind'], { label: string; icon: IconName }> = {
  earlyReminder: { label: 'Reminder', icon: 'time' },
  finalReminder: { label: 'Last call', icon: 'alarm' },
  commissionerReminder: { label: 'From the commissioner', icon: 'notifications' },
  results: { label: 'Results', icon: 'trophy' },
  message: { label: 'Message', icon: 'megaphone' },
  spreadChange: { label: 'Spread change', icon: 'swap-vertical' },
  proxyPicks: { label: 'Picks entered for you', icon: 'create' },
  renewal: { label: 'New season', icon: 'refresh' },
  commissionerRole: { label: 'New role', icon: 'settings' },
};

/** For a kind that the server added after this version of the app. */
const UNKNOWN_KIND = { label: 'Update', icon: 'notifications' } as const;

export function NotificationRow({ notification }: { notification: Notification }) {
  const styles = useStyles();
  const markRead = useMarkRead();
  const { id, title, body, isRead, poolFormat, createdAt } = notification;
  const { label, icon } = KINDS[notification.kind] ?? UNKNOWN_KIND;

  function openNotification() {
    if (!isRead) markRead.mutate(id);
    router.push(getNotificationHref(notification));
  }

  return (
    <Touchable onPress={openNotification} style={[styles.row, !isRead && styles.unread]}>
      <FormatIcon format={poolFormat} icon={icon} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="subheading" style={styles.title}>
            {title}
          </AppText>
          {!isRead && <Badge label="New" />}
        </View>
        <AppText color={isRead ? 'textSecondary' : 'text'} numberOfLines={4}>
          {body}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label} · {formatTime(createdAt)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  unread: { borderColor: colors.surface, backgroundColor: colors.surface },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
}));
