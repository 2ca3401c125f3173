import { useLocalSearchParams, useRouter } from 'expo-router';

import type { Pool } from '@/services/api/models';

export type PoolTab = 'picks' | 'standings' | 'field' | 'rules';

type TabOption = { value: PoolTab; label: string };

const PICK_TABS: TabOption[] = [
  { value: 'picks', label: 'Picks' },
  { value: 'standings', label: 'Standings' },
  { value: 'field', label: 'Field' },
  { value: 'rules', label: 'Rules' },
];

const BOX_TABS: TabOption[] = [
  { value: 'picks', label: 'Grid' },
  { value: 'standings', label: 'Standings' },
  { value: 'rules', label: 'Rules' },
];

/** The tab, week and entry on screen. They are route parameters, so that a link can set them. */
export function usePoolSelection(pool: Pool) {
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string; week?: string; entryId?: string }>();
  const tabs = pool.format === 'box' ? BOX_TABS : PICK_TABS;
  const activeEntry = pool.myEntries.find((entry) => !entry.eliminated);

  return {
    tabs,
    tab: tabs.find(({ value }) => value === params.tab)?.value ?? 'picks',
    week: pool.weeks.find(({ week }) => String(week) === params.week)?.week ?? pool.currentWeek,
    entry:
      pool.myEntries.find(({ id }) => id === params.entryId) ?? activeEntry ?? pool.myEntries[0],
    selectTab: (tab: PoolTab) => router.setParams({ tab }),
    selectWeek: (week: number) => router.setParams({ week: String(week) }),
    selectEntry: (entryId: string) => router.setParams({ entryId }),
  };
}
