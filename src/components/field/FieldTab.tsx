import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InviteButton } from '@/components/invites/InviteButton';
import { QueryView } from '@/components/QueryView';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useField } from '@/hooks/field/useField';
import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { Pool } from '@/services/api/models';

import { FieldLegend } from './FieldLegend';
import { FieldSkeleton } from './FieldSkeleton';
import { FieldTable } from './FieldTable';

export function FieldTab({ pool, week }: { pool: Pool; week: number }) {
  const { bottom } = useSafeAreaInsets();
  const gamesQuery = usePoolGames(pool.id, week);
  const fieldQuery = useField(pool.id, week);
  useLockRefetch(pool.id, gamesQuery.data);

  if (pool.entryCount === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No entries yet"
        message="Once your group joins, their picks appear here."
      >
        <InviteButton pool={pool} />
      </EmptyState>
    );
  }
  return (
    <View style={[styles.tab, { paddingBottom: bottom + spacing.sm }]}>
      <QueryView query={fieldQuery} skeleton={<FieldSkeleton />}>
        {(firstPage) => (
          <QueryView query={gamesQuery} skeleton={<FieldSkeleton />}>
            {(games) => (
              <>
                {pool.visibility === 'never' && <PrivacyBanner pool={pool} />}
                <FieldTable key={week} pool={pool} games={games} firstPage={firstPage} />
                <View style={styles.gutter}>
                  <FieldLegend pool={pool} />
                </View>
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </View>
  );
}

function PrivacyBanner({ pool }: { pool: Pool }) {
  const message = pool.isCommissioner
    ? 'Picks stay private in this pool. You see them all as the commissioner.'
    : 'Picks stay private in this pool. You see your own, and everyone’s points.';
  return (
    <View style={styles.gutter}>
      <Banner icon="eye-off" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  gutter: { paddingHorizontal: spacing.gutter },
});
