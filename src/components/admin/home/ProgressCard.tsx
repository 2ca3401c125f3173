import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import { useSendReminder } from '@/hooks/admin/usePoolActions';
import type { Pool } from '@/services/api/models';
import type { AdminSummary } from '@/utils/admin/adminRows';
import { pluralize } from '@/utils/formatText';

import { InviteAdminSheet } from './InviteAdminSheet';

const SQUARE_COUNT = 100;

type Progress = { headline: string; bar?: { label: string; value: number; max: number } };

function needsMembers({ memberCount, entryCount, myEntries, status }: Pool): boolean {
  return memberCount === 1 && entryCount === myEntries.length && status !== 'completed';
}

function describeProgress(pool: Pool, summary: AdminSummary): Progress {
  const { currentWeek: week, claimedSquareCount } = summary;
  if (needsMembers(pool) && pool.format !== 'box') return { headline: 'Just you so far' };
  if (!week) return { headline: 'No games yet' };
  if (pool.format === 'box') {
    return {
      headline: `${claimedSquareCount} of ${SQUARE_COUNT} claimed`,
      bar: { label: 'Squares claimed', value: claimedSquareCount, max: SQUARE_COUNT },
    };
  }
  if (pool.status === 'completed') return { headline: 'Every game is played' };
  const { completeEntryCount, entryCount } = week;
  if (entryCount === 0) return { headline: 'No active entries' };
  return {
    // The no-break space keeps the last two words together on a narrow phone.
    headline: `${completeEntryCount} of ${entryCount} ${entryCount === 1 ? 'is' : 'are'}\u00a0in`,
    bar: { label: 'Entries with all picks in', value: completeEntryCount, max: entryCount },
  };
}

export function ProgressCard({ pool, summary }: { pool: Pool; summary: AdminSummary }) {
  const sendReminder = useSendReminder(pool.id);
  const [isInviting, setIsInviting] = useState(false);
  const { headline, bar } = describeProgress(pool, summary);
  const dueMemberCount = summary.currentWeek?.dueMemberCount ?? 0;
  // After a long pool name, the week wraps as a whole.
  const weekLabel = summary.currentWeek?.label.replaceAll(' ', '\u00a0');

  return (
    <Card style={styles.card}>
      <YardLineBackdrop color={formats[pool.format].color} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="overline" color="textOnColor">
            {[pool.name, weekLabel].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="score" color="textOnColor">
            {headline}
          </AppText>
        </View>
        {needsMembers(pool) && (
          <Button
            label="Invite"
            icon="person-add"
            variant="onColor"
            isCompact
            onPress={() => setIsInviting(true)}
          />
        )}
        {!needsMembers(pool) && dueMemberCount > 0 && (
          <Button
            label={`Remind ${dueMemberCount}`}
            accessibilityLabel={`Remind ${pluralize(dueMemberCount, 'member')}`}
            icon="notifications"
            variant="onColor"
            isCompact
            isLoading={sendReminder.isPending}
            onPress={sendReminder.mutate}
          />
        )}
      </View>
      {bar && <ProgressBar color="textOnColor" {...bar} />}
      {isInviting && <InviteAdminSheet pool={pool} onClose={() => setIsInviting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
