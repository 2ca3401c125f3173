import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { NFL_TEAM_HINT } from '@/constants/teams';
import {
  hasResult,
  useSaveGame,
  type PrivateSchedule,
  type ScheduleGame,
} from '@/hooks/schedule/useScheduleGames';
import { gameFormSchema, MAX_WEEK, type GameFormValues } from '@/schemas/schedule';
import { getErrorMessage } from '@/services/api/errors';
import { getServerNow } from '@/store/serverClock';

import { TeamNameField } from '../TeamNameField';
import { DeleteGameButton } from './DeleteGameButton';
import { GameStatusField } from './GameStatusField';
import { KickoffField } from './KickoffField';

const DEFAULT_KICKOFF_HOUR = 19;

type GameSheetProps = {
  poolId: string;
  /** Undefined to add a game. */
  game: ScheduleGame | undefined;
  teams: PrivateSchedule['teams'];
  defaultWeek: number;
  defaultKickoff: string | undefined;
  onSaved: (game: ScheduleGame) => void;
  onClose: () => void;
};

function buildFormValues({ game, defaultWeek, defaultKickoff }: GameSheetProps): GameFormValues {
  const tomorrowEvening = dayjs(getServerNow()).add(1, 'day').hour(DEFAULT_KICKOFF_HOUR);
  return {
    awayTeam: game?.away.name ?? '',
    homeTeam: game?.home.name ?? '',
    week: game?.week ?? defaultWeek,
    kickoff: dayjs(game?.kickoff ?? defaultKickoff ?? tomorrowEvening.startOf('hour')).toDate(),
    status:
      game?.status === 'postponed' || game?.status === 'cancelled' ? game.status : 'scheduled',
  };
}

export function GameSheet(props: GameSheetProps) {
  const { poolId, game, teams, onSaved, onClose } = props;
  const saveGame = useSaveGame(poolId, game);
  const [isWeekValid, setIsWeekValid] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: buildFormValues(props),
  });
  const submitGame = handleSubmit((values) => saveGame.mutate(values, { onSuccess: onSaved }));
  const isMovingGame = game !== undefined && formState.dirtyFields.week;

  return (
    <Sheet
      isOpen
      title={game ? 'Edit game' : 'Add game'}
      subtitle={teams.length === 0 ? NFL_TEAM_HINT : undefined}
      isBusy={saveGame.isPending}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TeamNameField control={control} name="awayTeam" label="Away team" teams={teams} />
      <TeamNameField control={control} name="homeTeam" label="Home team" teams={teams} />
      <KickoffField control={control} />
      <Controller
        control={control}
        name="week"
        render={({ field }) => (
          <Stepper
            label="Week"
            description={isMovingGame ? 'Picks don’t follow a game to another week.' : undefined}
            min={0}
            max={MAX_WEEK}
            value={field.value}
            onChange={field.onChange}
            onValidityChange={setIsWeekValid}
          />
        )}
      />
      {game && !hasResult(game) && <GameStatusField control={control} />}
      {saveGame.error && <Banner tone="error" message={getErrorMessage(saveGame.error)} />}
      <Button
        label="Save game"
        isDisabled={!isWeekValid}
        isLoading={saveGame.isPending}
        onPress={submitGame}
      />
      {game && <DeleteGameButton poolId={poolId} game={game} onDeleted={onClose} />}
    </Sheet>
  );
}
