import { ScrollView, StyleSheet } from 'react-native';

import { MyEntriesSection } from '@/components/entries/MyEntriesSection';
import { QueryView } from '@/components/QueryView';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { useRules } from '@/hooks/pools/useRules';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import type { Pool } from '@/services/api/models';

import { MembershipSection } from './MembershipSection';
import { RulesSkeleton } from './RulesSkeleton';
import { RulesText } from './RulesText';

export function RulesTab({ pool }: { pool: Pool }) {
  const rulesQuery = useRules(pool.id);
  const refreshPool = useRefreshPool(pool.id);
  const paddingBottom = useListBottomPadding();

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={refreshPool} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <QueryView query={rulesQuery} skeleton={<RulesSkeleton />}>
        {(rules) => <RulesText pool={pool} rules={rules} />}
      </QueryView>
      <MyEntriesSection pool={pool} />
      <MembershipSection pool={pool} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
