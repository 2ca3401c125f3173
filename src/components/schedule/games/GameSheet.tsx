import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { NFL_TEAM_HINT } from '@/constants/teams';
import type { ScheduleTeam } from '@/hooks/schedule/usePrivateSchedule';
import { useSaveGame, type ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import { isPlayed } from '@/schemas/result';
import { gameFormSchema, MAX_WEEK, type GameFormValues } from '@/schemas/schedule';
import { getErrorMessage } from '@/services/api/errors';
import { getServerNow } from '@/store/serverClock';
import { getGameDefaults, type ShownWeek } from '@/utils/admin/gameDefaults';

import { TeamNameField } from '../TeamNameField';
import { DeleteGameButton } from './DeleteGameButton';
import { GameStatusField } from './GameStatusField';
import { KickoffField } from './KickoffField';

type GameSheetProps = {
  poolId: string;
  /** Undefined to add a game. */
  game: ScheduleGame | undefined;
  teams: ScheduleTeam[];
  shownWeek: ShownWeek;
  onSaved: (game: ScheduleGame) => void;
  onClose: () => void;
};

function buildFormValues({ game, shownWeek }: GameSheetProps): GameFormValues {
  if (!game) {
    return {
      awayTeam: '',
      homeTeam: '',
      status: 'scheduled',
      ...getGameDefaults(shownWeek, getServerNow()),
    };
  }
  return {
    awayTeam: game.away.name,
    homeTeam: game.home.name,
    week: game.week,
    kickoff: new Date(game.kickoff),
    status: isPlayed(game.status) ? 'scheduled' : game.status,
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
  const editedFields = game && formState.dirtyFields;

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
      {(editedFields?.awayTeam || editedFields?.homeTeam) && (
        <AppText variant="caption" color="textSecondary">
          This changes who plays. To correct a team’s name everywhere, use Teams in Admin.
        </AppText>
      )}
      <KickoffField control={control} />
      <Controller
        control={control}
        name="week"
        render={({ field }) => (
          <Stepper
            label="Week"
            description={
              editedFields?.week ? 'Picks don’t follow a game to another week.' : undefined
            }
            min={0}
            max={MAX_WEEK}
            value={field.value}
            onChange={field.onChange}
            onValidityChange={setIsWeekValid}
          />
        )}
      />
      {game && !isPlayed(game.status) && <GameStatusField control={control} />}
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
