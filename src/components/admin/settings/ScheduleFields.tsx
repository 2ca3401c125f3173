import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { BoxGamePicker } from '@/components/createPool/BoxGamePicker';
import { WeekFields } from '@/components/createPool/WeekFields';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { PoolFormat } from '@/constants/formats';
import { useLeagues } from '@/hooks/leagues/useLeagues';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { PoolSettings } from '@/schemas/poolSettings';
import type { Pool } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { formatKickoff } from '@/utils/formatTime';
import { formatMatchup } from '@/utils/picks/games';

import { PrivateWeekFields } from './PrivateWeekFields';

type ScheduleFieldsProps = { pool: Pool; format: PoolFormat };

/** The weeks that the pool plays, or its one game in a Box pool. */
export function ScheduleFields({ pool, format }: ScheduleFieldsProps) {
  if (pool.leagueId !== null) return <LeagueFields pool={pool} format={format} />;
  if (format !== 'box') return <PrivateWeekFields poolId={pool.id} />;
  return pool.format !== 'box' && pool.weeks.length > 0 ? <PrivateGamePicker pool={pool} /> : null;
}

function LeagueFields({ pool, format }: ScheduleFieldsProps) {
  const leaguesQuery = useLeagues();
  const [isChangingGame, setIsChangingGame] = useState(false);

  if (format === 'box' && pool.boxGame && !isChangingGame) {
    return (
      <View>
        <SectionHeading title="Game" />
        <ListRow
          title={formatMatchup(pool.boxGame)}
          subtitle={formatKickoff(pool.boxGame.kickoff, getServerNow())}
          trailing={
            <Button
              label="Change"
              accessibilityLabel="Change the game"
              variant="outlined"
              isCompact
              onPress={() => setIsChangingGame(true)}
            />
          }
        />
      </View>
    );
  }
  return (
    <QueryView query={leaguesQuery} skeleton={<ListSkeleton rowCount={2} label="Loading weeks" />}>
      {(leagues) => {
        const league = leagues.find(
          ({ leagueId, season }) => leagueId === pool.leagueId && season === pool.season,
        );
        if (!league) return null;
        return format === 'box' ? (
          <BoxGamePicker league={league} />
        ) : (
          <WeekFields league={league} />
        );
      }}
    </QueryView>
  );
}

function PrivateGamePicker({ pool }: { pool: Pool }) {
  const { field } = useController<PoolSettings, 'boxGameId'>({ name: 'boxGameId' });
  const gamesQuery = usePoolGames(pool.id);
  return (
    <View>
      <SectionHeading title="Game" />
      <QueryView query={gamesQuery} skeleton={<ListSkeleton rowCount={2} label="Loading games" />}>
        {(games) => (
          <OptionList
            label="Game"
            isLabelHidden
            options={games.map((game) => ({
              value: game.id,
              label: formatMatchup(game),
              description: `Week ${game.week}`,
            }))}
            value={field.value ?? undefined}
            onChange={field.onChange}
          />
        )}
      </QueryView>
    </View>
  );
}
