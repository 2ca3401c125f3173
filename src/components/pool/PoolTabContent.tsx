import { GridTab } from '@/components/box/GridTab';
import { FieldTab } from '@/components/field/FieldTab';
import { PicksTab } from '@/components/picks/PicksTab';
import { RulesTab } from '@/components/rules/RulesTab';
import { StandingsTab } from '@/components/standings/StandingsTab';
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
    return <StandingsTab pool={pool} />;
  }
  if (week === null) {
    return <NoGamesState pool={pool} />;
  }
  if (tab === 'field') {
    return <FieldTab pool={pool} week={week} />;
  }
  if (pool.format === 'box') {
    return <GridTab pool={pool} entry={entry} />;
  }
  if (!entry) {
    return <NoEntryState pool={pool} />;
  }
  return <PicksTab pool={pool} entry={entry} week={week} />;
}
