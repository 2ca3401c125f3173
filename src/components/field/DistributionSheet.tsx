import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Sheet } from '@/components/ui/Sheet';
import { usePickDistribution } from '@/hooks/field/useField';
import type { Pool, PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { formatMatchup, formatScoreLine, formatTeamLine } from '@/utils/picks/games';

import { DistributionBar, findDistribution, type Distribution } from './DistributionBar';

type DistributionSheetProps = { pool: Pool; week: number; game: PoolGame; onClose: () => void };

export function DistributionSheet({ pool, week, game, onClose }: DistributionSheetProps) {
  const query = usePickDistribution(pool.id, week);
  const hiddenMessage =
    pool.visibility === 'never'
      ? 'Picks stay private in this pool.'
      : 'Picks on this game show once it locks.';
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatMatchup(game)}
      subtitle={formatScoreLine(game, getServerNow())}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} label="Loading picks" />}>
        {({ items }) => {
          const distribution = findDistribution(items, game);
          return distribution ? (
            <PickShares game={game} distribution={distribution} hasLine={pool.usesSpread} />
          ) : (
            <Banner icon="lock-closed" message={hiddenMessage} />
          );
        }}
      </QueryView>
    </Sheet>
  );
}

type PickSharesProps = { game: PoolGame; distribution: Distribution; hasLine: boolean };

function PickShares({ game, distribution, hasLine }: PickSharesProps) {
  const { awayCount, homeCount } = distribution;
  const pickCount = awayCount + homeCount;
  if (pickCount === 0) return <Banner message="Nobody has picked this game." />;

  // Only one share is rounded, so that the two add up to 100.
  const awayPercent = Math.round((100 * awayCount) / pickCount);
  const sides = [
    { team: game.away, count: awayCount, percent: awayPercent },
    { team: game.home, count: homeCount, percent: 100 - awayPercent },
  ];
  return (
    <View>
      <DistributionBar game={game} distribution={distribution} height={12} />
      {sides.map(({ team, count, percent }) => (
        <ListRow
          key={team.abbreviation}
          leading={<TeamBadge team={team} />}
          title={
            hasLine
              ? `${team.nickname} ${formatTeamLine(game, team.abbreviation, true)}`
              : team.nickname
          }
          subtitle={pluralize(count, 'pick')}
          trailing={<AppText variant="score">{percent}%</AppText>}
        />
      ))}
    </View>
  );
}
