import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { BoxGamePicker } from '@/components/createPool/BoxGamePicker';
import { WeekFields } from '@/components/createPool/WeekFields';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { PoolFormat } from '@/constants/formats';
import { useLeagues } from '@/hooks/leagues/useLeagues';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { PoolSettings } from '@/schemas/poolSettings';
import type { Pool } from '@/services/api/models';
import { formatMatchup } from '@/utils/picks/games';

type ScheduleFieldsProps = { pool: Pool; format: PoolFormat };

/** A private schedule plays all of its games, so it offers a choice only on becoming a Box pool. */
export function ScheduleFields({ pool, format }: ScheduleFieldsProps) {
  if (pool.leagueId !== null) return <LeagueFields pool={pool} format={format} />;
  const isBecomingBox = format === 'box' && pool.format !== 'box';
  return isBecomingBox && pool.weeks.length > 0 ? <PrivateGamePicker pool={pool} /> : null;
}

function LeagueFields({ pool, format }: ScheduleFieldsProps) {
  const leaguesQuery = useLeagues();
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
