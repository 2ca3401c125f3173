import type { Pool } from '@/services/api/models';

const SECTION_TITLES = ['Picks due', 'In play', 'Starting soon', 'Finished'] as const;

type SectionTitle = (typeof SECTION_TITLES)[number];

const TITLES_BY_STATUS: Record<Pool['status'], SectionTitle> = {
  active: 'In play',
  setup: 'Starting soon',
  completed: 'Finished',
};

function getSectionTitle(pool: Pool): SectionTitle {
  return pool.duePickCount > 0 ? 'Picks due' : TITLES_BY_STATUS[pool.status];
}

function compareLockTimes(first: Pool, second: Pool): number {
  return Date.parse(first.nextLockAt ?? '') - Date.parse(second.nextLockAt ?? '');
}

/** Each section's title followed by its pools. Picks that lock first come first. */
export function listPoolRows(pools: Pool[]): (SectionTitle | Pool)[] {
  return SECTION_TITLES.flatMap((title) => {
    const sectionPools = pools.filter((pool) => getSectionTitle(pool) === title);
    if (title === 'Picks due') sectionPools.sort(compareLockTimes);
    return sectionPools.length > 0 ? [title, ...sectionPools] : [];
  });
}
