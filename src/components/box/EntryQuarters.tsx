import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBox } from '@/hooks/box/useBox';
import { formatOrdinal } from '@/utils/formatNumber';

/** How an entry fared in each decided quarter. */
export function EntryQuarters({ poolId, entryId }: { poolId: string; entryId: string }) {
  const boxQuery = useBox(poolId);
  return (
    <View>
      <SectionHeading title="Quarter by quarter" />
      <QueryView query={boxQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {({ game, winners }) =>
          winners.map((winner) => (
            <ListRow
              key={winner.quarter}
              title={`${formatOrdinal(winner.quarter)} quarter`}
              subtitle={`${game.awayTeam} ${winner.awayScore}, ${game.homeTeam} ${winner.homeScore} · ${winner.entryName ?? 'No winner'}`}
              trailing={
                <AppText variant="scoreMedium">{winner.entryId === entryId ? '+1' : '0'}</AppText>
              }
            />
          ))
        }
      </QueryView>
    </View>
  );
}
