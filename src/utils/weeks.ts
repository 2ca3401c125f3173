import type { Pool } from '@/services/api/models';

/** "Week 9" or "Super Bowl" */
export function getWeekLabel({ weeks }: Pick<Pool, 'weeks'>, week: number): string {
  return weeks.find((option) => option.week === week)?.label ?? `Week ${week}`;
}
