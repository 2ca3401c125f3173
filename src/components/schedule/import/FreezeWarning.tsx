import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import type { ImportReport } from '@/hooks/schedule/useFileImport';
import { getServerNow } from '@/store/serverClock';

/** A game that has started freezes the settings, and with them the pool's first week. */
export function FreezeWarning({ report }: { report: ImportReport }) {
  const pool = useAdminPool();
  const hasStartedGame = report.changes.some(
    ({ kickoff }) => kickoff !== null && Date.parse(kickoff) <= getServerNow(),
  );
  if (!hasStartedGame || pool.areSettingsFrozen || pool.format === 'box') return null;

  return (
    <Banner
      tone="warning"
      title="Some of these games have started"
      message="Unless they come before the pool’s first week, importing them locks its rules."
      action={{
        label: 'Set the first week',
        onPress: () => router.push(`/pools/${pool.id}/admin/settings`),
      }}
    />
  );
}
