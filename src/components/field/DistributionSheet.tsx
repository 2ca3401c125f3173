import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { formatMatchup, formatScoreLine } from '@/utils/picks/games';

import { DistributionBar, type Distribution } from './DistributionBar';

type DistributionSheetProps = { game: PoolGame; distribution?: Distribution; onClose: () => void };

export function DistributionSheet({ game, distribution, onClose }: DistributionSheetProps) {
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatMatchup(game)}
      subtitle={formatScoreLine(game, getServerNow())}
    >
      {distribution ? (
        <PickShares game={game} distribution={distribution} />
      ) : (
        <Banner icon="lock-closed" message="Other entries’ picks on this game are hidden." />
      )}
    </Sheet>
  );
}

function PickShares({ game, distribution }: { game: PoolGame; distribution: Distribution }) {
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
          title={team.nickname}
          subtitle={pluralize(count, 'pick')}
          trailing={<AppText variant="score">{percent}%</AppText>}
        />
      ))}
    </View>
  );
}
