import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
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

type AdminHomeProps = { pool: Pool; summaryQuery: UseQueryResult<AdminSummary> };

function getWeekTitle(pool: Pool, summary: AdminSummary): string {
  if (pool.format === 'box') return 'The game';
  return summary.currentWeek && pool.status !== 'completed' ? 'This week' : 'Season';
}

export function AdminHome({ pool, summaryQuery }: AdminHomeProps) {
  return (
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
