import { EntrySwitcher } from '@/components/entries/EntrySwitcher';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { usePoolSelection } from '@/hooks/pools/usePoolSelection';
import type { Pool } from '@/services/api/models';

import { AttentionLink } from './AttentionLink';
import { PoolTabContent } from './PoolTabContent';
import { RenewalCard } from './RenewalCard';

export function PoolHome({ pool }: { pool: Pool }) {
  const { tabs, tab, week, entry, selectTab, selectWeek, selectEntry } = usePoolSelection(pool);
  const isWeeklyTab = pool.format !== 'box' && (tab === 'field' || (tab === 'picks' && !!entry));
  const isRenewalOffered =
    pool.isCommissioner && pool.status === 'completed' && !pool.isRenewed && tab !== 'field';

  return (
    <>
      {pool.isCommissioner && <AttentionLink poolId={pool.id} />}
      <UnderlineTabs tabs={tabs} value={tab} onChange={selectTab} />
      {isRenewalOffered && <RenewalCard pool={pool} />}
      {isWeeklyTab && week !== null && (
        <WeekSelector weeks={pool.weeks} selectedWeek={week} onSelect={selectWeek} />
      )}
      {tab === 'picks' && entry && pool.myEntries.length > 1 && (
        <EntrySwitcher entries={pool.myEntries} selectedEntryId={entry.id} onSelect={selectEntry} />
      )}
      <PoolTabContent pool={pool} tab={tab} week={week} entry={entry} />
    </>
  );
}
