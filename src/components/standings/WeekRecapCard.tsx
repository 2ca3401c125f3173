import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useToast } from '@/components/ui/Toast';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useWeekRecap } from '@/hooks/standings/useWeekResults';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { buildRecapText, describeMover, formatWinners, formatWinnersTitle } from './recapText';
import { ResultCard } from './ResultCard';
import { formatTotal } from './standingText';

/** The shared text also lists the top entries, which on screen are the table's first rows. */
export function WeekRecapCard({ pool, week }: { pool: Pool; week: number }) {
  const query = useWeekRecap(pool.id, week);
  const { sharing } = useServices();
  const toast = useToast();

  function shareRecap(recap: Schema<'WeekRecapPublic'>) {
    sharing
      .shareText(buildRecapText(recap, pool))
      .catch(() => toast.showError('Couldn’t open sharing. Try again.'));
  }

  const skeleton = (
    <Skeleton label="Loading the recap">
      <SkeletonBlock height={182} radius={radii.card} />
    </Skeleton>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(recap) => (
        <ResultCard
          format={pool.format}
          title={formatWinnersTitle(pool, recap)}
          winner={formatWinners(recap)}
          caption={formatTotal(recap.points, pool.format)}
        >
          <View style={styles.body}>
            {recap.biggestMover && (
              <StatusLabel
                icon="trending-up"
                color="success"
                label={`Biggest mover: ${describeMover(recap.biggestMover)}`}
              />
            )}
            <Button
              label="Share the week"
              icon="share-outline"
              variant="outlined"
              isCompact
              onPress={() => shareRecap(recap)}
            />
          </View>
        </ResultCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.md },
});
