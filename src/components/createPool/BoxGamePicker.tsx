import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { spacing } from '@/constants/theme';
import { useLeagueGames } from '@/hooks/leagues/useLeagues';
import { useServerNow } from '@/hooks/useServerNow';
import type { NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { formatKickoff } from '@/utils/formatTime';
import { listOpenWeeks } from '@/utils/leagueWeeks';
import { formatMatchup } from '@/utils/picks/games';

import { isUpcomingGame } from './scheduleReview';

function buildGameOption(game: Schema<'GamePublic'>, now: number) {
  return {
    value: game.id,
    label: formatMatchup(game),
    description: formatKickoff(game.kickoff, now),
    leading: (
      <View aria-hidden style={styles.badges}>
        <TeamBadge team={game.away} />
        <TeamBadge team={game.home} />
      </View>
    ),
  };
}

export function BoxGamePicker({ league }: { league: LeagueSeason }) {
  const now = useServerNow(60_000);
  const { setValue, formState } = useFormContext<NewPool>();
  const savedGameId = formState.defaultValues?.boxGameId;
  const weekField = useController<NewPool, 'boxWeek'>({ name: 'boxWeek' }).field;
  const { field, fieldState } = useController<NewPool, 'boxGameId'>({ name: 'boxGameId' });
  const week = weekField.value ?? league.defaultStartWeek;
  const gamesQuery = useLeagueGames(league, week);
  const options = (gamesQuery.data ?? [])
    .filter((game) => game.id === savedGameId || isUpcomingGame(game, now))
    .map((game) => buildGameOption(game, now));

  // The chosen game is one on screen: the tapped one, else the saved one, else the week's first.
  const gameIds = options.map(({ value }) => value);
  const visibleGameId = [field.value, savedGameId, gameIds[0]].find(
    (id) => id && gameIds.includes(id),
  );
  // Until the games of its week load, the form keeps the saved game.
  const isLoadingSavedGame = !gamesQuery.data && week === formState.defaultValues?.boxWeek;
  const gameId = (isLoadingSavedGame ? savedGameId : visibleGameId) ?? null;
  useEffect(() => {
    if (field.value !== gameId) setValue('boxGameId', gameId, { shouldValidate: gameId !== null });
  }, [field.value, gameId, setValue]);

  return (
    <View>
      <SectionHeading title="Game" />
      <View style={styles.weeks}>
        <WeekSelector
          weeks={listOpenWeeks(league, now)}
          selectedWeek={week}
          onSelect={weekField.onChange}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      <QueryView query={gamesQuery} skeleton={<ListSkeleton rowCount={4} label="Loading games" />}>
        {() =>
          options.length > 0 ? (
            <OptionList
              label="Game"
              isLabelHidden
              options={options}
              value={gameId ?? undefined}
              onChange={field.onChange}
            />
          ) : (
            <Banner message="Every game this week has started. Choose a later week." />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { marginHorizontal: -spacing.gutter, paddingTop: spacing.xs },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
