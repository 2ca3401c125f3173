import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import type { Pool } from '@/services/api/models';

/** Renders nothing for a week that the pool plays. */
export function ExcludedWeekBanner({ pool, week }: { pool: Pool; week: number }) {
  if (pool.weeks.some((option) => option.week === week)) return null;
  const settingsAction = {
    label: 'Change in Settings',
    onPress: () => router.push(`/pools/${pool.id}/admin/settings`),
  };

  return (
    <Banner
      icon="eye-off-outline"
      message="The pool doesn’t play this week, so members don’t see these games."
      action={pool.areSettingsFrozen ? undefined : settingsAction}
    />
  );
}
