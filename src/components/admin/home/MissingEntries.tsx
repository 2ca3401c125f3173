import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import type { WeekSummary } from '@/utils/admin/adminRows';
import { pluralize } from '@/utils/formatText';
import { formatCountdown } from '@/utils/formatTime';

import { openEntryPicks } from '../proxy/proxyNavigation';

const MAX_NAMED_ENTRIES = 3;

function describeEntryProgress({ pickCount, duePickCount }: Schema<'MissingEntryPublic'>): string {
  if (duePickCount === 0) return 'Missed the week';
  const madeText = pickCount === 0 ? 'No picks yet' : `${pluralize(pickCount, 'pick')} in`;
  return `${madeText} · ${duePickCount} due`;
}

export function MissingEntries({ pool, week }: { pool: Pool; week: WeekSummary }) {
  const now = useServerNow(60_000);
  const [isOpen, setIsOpen] = useState(false);
  const missingCount = week.entryCount - week.completeEntryCount;
  if (missingCount === 0) return null;

  const names = week.missingEntries.slice(0, MAX_NAMED_ENTRIES).map((entry) => entry.name);
  const unnamedCount = missingCount - names.length;
  const unlistedCount = missingCount - week.missingEntries.length;
  const title = week.nextLockAt ? 'Still to pick' : 'Missed the week';
  const deadline = week.nextLockAt && `next lock in ${formatCountdown(week.nextLockAt, now)}`;

  function openPicks(entryId: string) {
    setIsOpen(false);
    openEntryPicks(pool, entryId);
  }

  return (
    <>
      <Card onPress={() => setIsOpen(true)} style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {[title, deadline].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="bodyLarge">
            {names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={[week.label, deadline].filter(Boolean).join(' · ')}
      >
        <View>
          {week.missingEntries.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<Avatar name={entry.name} />}
              title={entry.name}
              subtitle={describeEntryProgress(entry)}
              trailing={
                pool.allowsProxyPicks &&
                entry.duePickCount > 0 && (
                  <Button
                    label="Enter picks"
                    accessibilityLabel={`Enter picks for ${entry.name}`}
                    variant="outlined"
                    isCompact
                    onPress={() => openPicks(entry.id)}
                  />
                )
              }
            />
          ))}
        </View>
        {unlistedCount > 0 && (
          <AppText color="textSecondary" align="center">
            And {unlistedCount} more
          </AppText>
        )}
        <Button label="Done" variant="outlined" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
