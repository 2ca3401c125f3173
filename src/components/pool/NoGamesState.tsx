import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Pool } from '@/services/api/models';

export function NoGamesState({ pool }: { pool: Pool }) {
  const router = useRouter();

  if (!pool.isCommissioner) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No games yet"
        message={`They’ll appear here once ${pool.commissionerName} adds them.`}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="No games yet"
      message="Add games one at a time or import a spreadsheet, and your group can start picking."
    >
      <Button
        label="Add games"
        icon="add"
        onPress={() => router.push(`/pools/${pool.id}/admin/schedule`)}
      />
    </EmptyState>
  );
}
