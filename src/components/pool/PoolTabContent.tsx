import { RulesTab } from '@/components/rules/RulesTab';
import type { PoolTab } from '@/hooks/pools/usePoolSelection';
import type { MyEntry, Pool } from '@/services/api/models';

import { NoEntryState } from './NoEntryState';
import { NoGamesState } from './NoGamesState';

type PoolTabContentProps = {
  pool: Pool;
  tab: PoolTab;
  /** Null while a private schedule has no games. */
  week: number | null;
  entry: MyEntry | undefined;
};

export function PoolTabContent({ pool, tab, week, entry }: PoolTabContentProps) {
  if (tab === 'rules') {
    return <RulesTab pool={pool} />;
  }
  if (tab === 'standings') {
    return null;
  }
  if (week === null) {
    return <NoGamesState pool={pool} />;
  }
  if (tab === 'field') {
    return null;
  }
  if (pool.format === 'box') {
    return null;
  }
  if (!entry) {
    return <NoEntryState pool={pool} />;
  }
  return null;
}
