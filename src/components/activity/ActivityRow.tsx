import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { fonts, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';
import { formatDate, formatTime } from '@/utils/formatTime';

import { activityCategories } from './categories';

const VALUE_LABEL_WIDTH = 28;
const KICKOFF_PATTERN = /\d{4}-\d\d-\d\dT\d\d:\d\dZ/;

/** The server writes a game's kickoff in UTC, because it does not know the reader's time zone. */
function localizeKickoff(text: string | null): string | undefined {
  return text?.replace(
    KICKOFF_PATTERN,
    (kickoff) => `${formatDate(kickoff, getServerNow())}, ${formatTime(kickoff)}`,
  );
}

export function ActivityRow({ event }: { event: Schema<'ActivityPublic'> }) {
  const styles = useStyles();
  const texts = [event.subject, event.oldValue, event.newValue];
  const [subject, oldValue, newValue] =
    event.category === 'schedule' ? texts.map(localizeKickoff) : texts;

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
        {subject ? <AppText color="textSecondary">{subject}</AppText> : null}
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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      {label && (
        <AppText
          variant="overline"
          color="textSecondary"
          style={{ minWidth: VALUE_LABEL_WIDTH * fontScale }}
        >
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
  newValue: { fontFamily: fonts.medium },
}));
