import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { fonts, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/services/api/types';
import { formatTime } from '@/utils/formatTime';

import { activityCategories } from './categories';

export function ActivityRow({ event }: { event: Schema<'ActivityPublic'> }) {
  const styles = useStyles();
  const { oldValue, newValue } = event;

  return (
    <View accessible style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={activityCategories[event.category].icon} size={18} />
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="bodyLarge" style={styles.text}>
            <AppText variant="label">{event.actorName}</AppText> {event.summary}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(event.createdAt)}
          </AppText>
        </View>
        {event.subject ? <AppText color="textSecondary">{event.subject}</AppText> : null}
        {oldValue || newValue ? (
          <View style={styles.values}>
            {oldValue ? <ValueLine label="Was" value={oldValue} isOld /> : null}
            {newValue ? <ValueLine label={oldValue ? 'Now' : undefined} value={newValue} /> : null}
          </View>
        ) : null}
      </View>
    </View>
  );
}

function ValueLine({ label, value, isOld }: { label?: string; value: string; isOld?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {label && (
        <AppText variant="overline" color="textSecondary" style={styles.valueLabel}>
          {label}
        </AppText>
      )}
      <AppText
        color={isOld ? 'textSecondary' : 'text'}
        style={[styles.text, !isOld && styles.newValue]}
      >
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
  values: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  valueLabel: { minWidth: 28 },
  newValue: { fontFamily: fonts.medium },
}));
