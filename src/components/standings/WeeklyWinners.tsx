import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { getWeekLabel } from '@/utils/weeks';

import { formatWinners, formatWinnersTitle } from './recapText';
import { formatTotal } from './standingText';

const MAX_NAME_COUNT = 3;

type WeeklyWinnersProps = {
  pool: Pool;
  /** Latest first. */
  results: Schema<'WeekWinnersPublic'>[];
  onSelectWeek: (week: number) => void;
};

/** The latest week's winner, which opens the list of every week's. */
export function WeeklyWinners({ pool, results, onSelectWeek }: WeeklyWinnersProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [latest] = results;
  if (!latest) return null;
  const title = formatWinnersTitle(pool, latest);
  const names = formatWinners({ ...latest, winners: latest.winners.slice(0, MAX_NAME_COUNT) });

  return (
    <>
      <Card
        accessibilityLabel={`Weekly winners. ${title}: ${names}`}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <Icon name="trophy" size={16} color="warning" />
        <AppText variant="bodyStrong" style={styles.summary}>
          <AppText color="textSecondary">{title}: </AppText>
          {names}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Card>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Weekly winners">
        <View>
          {results.map((result) => (
            <ListRow
              key={result.week}
              title={formatWinners(result)}
              subtitle={`${getWeekLabel(pool, result.week)} · ${formatTotal(result.points, pool.format)}`}
              onPress={() => {
                setIsOpen(false);
                onSelectWeek(result.week);
              }}
            />
          ))}
        </View>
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
  summary: { flex: 1 },
});
