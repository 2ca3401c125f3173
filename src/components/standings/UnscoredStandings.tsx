import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { InviteButton } from '@/components/invites/InviteButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';

import { getTableRules } from './tableRules';

type UnscoredStandingsProps = { pool: Pool; onRefresh: () => Promise<unknown> };

export function UnscoredStandings({ pool, onRefresh }: UnscoredStandingsProps) {
  const { emptyMessage, playLabel } = getTableRules(pool.format);
  const isOnlyMember = pool.memberCount === 1;
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="podium-outline"
        title="No results yet"
        message={`${pluralize(pool.entryCount, 'entry is', 'entries are')} in. ${emptyMessage}`}
      >
        {isOnlyMember && <InviteButton pool={pool} />}
        <Button
          label={playLabel}
          variant={isOnlyMember ? 'outlined' : 'filled'}
          onPress={() => router.setParams({ tab: 'picks' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
