import type { IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/OptionList';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

export type ActivityCategory = Schema<'ActivityCategory'>;

export const activityCategories: Record<ActivityCategory, { label: string; icon: IconName }> = {
  results: { label: 'Results', icon: 'american-football-outline' },
  spreads: { label: 'Spreads', icon: 'swap-vertical' },
  box: { label: 'Box', icon: 'grid-outline' },
  standings: { label: 'Standings', icon: 'podium-outline' },
  members: { label: 'Members and entries', icon: 'people-outline' },
  settings: { label: 'Settings', icon: 'options-outline' },
  schedule: { label: 'Schedule', icon: 'calendar-outline' },
  messages: { label: 'Messages and reminders', icon: 'megaphone-outline' },
};

export function listFilterOptions(pool: Pool): Option<ActivityCategory | 'all'>[] {
  const categories: (ActivityCategory | false)[] = [
    'results',
    pool.usesSpread && 'spreads',
    pool.format === 'box' && 'box',
    'standings',
    'members',
    'settings',
    pool.leagueId === null && 'schedule',
    'messages',
  ];
  return [
    { value: 'all', label: 'Everything', icon: 'list-outline' },
    ...categories
      .filter((category) => category !== false)
      .map((value) => ({ value, ...activityCategories[value] })),
  ];
}
