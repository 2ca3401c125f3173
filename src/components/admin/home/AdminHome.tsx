import { router } from 'expo-router';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAdminSummary } from '@/hooks/admin/useAdminSummary';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import type { Pool } from '@/services/api/models';
import {
  listScheduleRows,
  listWeekRows,
  type AdminRow,
  type AdminSummary,
} from '@/utils/admin/adminRows';

import { AdminHomeSkeleton } from './AdminHomeSkeleton';
import { AttentionSection } from './AttentionSection';
import { MissingEntries } from './MissingEntries';
import { PoolSection } from './PoolSection';
import { ProgressCard } from './ProgressCard';
import { AdminScreen } from '../AdminScreen';

function getWeekTitle(pool: Pool, summary: AdminSummary): string {
  if (pool.format === 'box') return 'The game';
  return summary.currentWeek && pool.status !== 'completed' ? 'This week' : 'Season';
}

export function AdminHome({ pool }: { pool: Pool }) {
  const summaryQuery = useAdminSummary(pool.id);
  const refreshPool = useRefreshPool(pool.id);
  return (
    <AdminScreen title="Admin" onRefresh={refreshPool}>
      <QueryView query={summaryQuery} skeleton={<AdminHomeSkeleton />}>
        {(summary) => (
          <>
            <ProgressCard pool={pool} summary={summary} />
            {summary.currentWeek && pool.status !== 'completed' && (
              <MissingEntries pool={pool} week={summary.currentWeek} />
            )}
            <AttentionSection pool={pool} items={summary.attentionItems} />
            <RowSection title={getWeekTitle(pool, summary)} rows={listWeekRows(pool, summary)} />
            <RowSection title="Schedule" rows={listScheduleRows(pool, summary)} />
            <PoolSection pool={pool} />
          </>
        )}
      </QueryView>
    </AdminScreen>
  );
}

function RowSection({ title, rows }: { title: string; rows: AdminRow[] }) {
  if (rows.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} />
      {rows.map(({ href, ...row }) => (
        <ListRow key={row.title} onPress={() => router.navigate(href)} {...row} />
      ))}
    </View>
  );
}
