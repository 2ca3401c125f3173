import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DestructiveButton } from '@/components/admin/DestructiveButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import type { ScheduleTeam } from '@/hooks/schedule/usePrivateSchedule';
import {
  useDeletePlayer,
  useSavePlayer,
  type SchedulePlayer,
} from '@/hooks/schedule/useSchedulePlayers';
import { playerFormSchema } from '@/schemas/schedule';
import { getErrorMessage } from '@/services/api/errors';

import { TeamNameField } from '../TeamNameField';

type PlayerSheetProps = {
  poolId: string;
  /** Undefined to add a player. */
  player: SchedulePlayer | undefined;
  teams: ScheduleTeam[];
  defaultTeamName: string;
  onSaved: (player: SchedulePlayer) => void;
  onClose: () => void;
};

export function PlayerSheet({
  poolId,
  player,
  teams,
  defaultTeamName,
  onSaved,
  onClose,
}: PlayerSheetProps) {
  const savePlayer = useSavePlayer(poolId, player);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: {
      name: player?.name ?? '',
      team: player?.team.name ?? defaultTeamName,
      position: player?.position ?? '',
    },
  });
  const submitPlayer = handleSubmit((values) => savePlayer.mutate(values, { onSuccess: onSaved }));

  return (
    <Sheet
      isOpen
      title={player ? 'Edit player' : 'Add player'}
      isBusy={savePlayer.isPending}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TeamNameField control={control} name="team" label="Team" teams={teams} />
      <FormTextField
        control={control}
        name="position"
        label="Position (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {savePlayer.error && <Banner tone="error" message={getErrorMessage(savePlayer.error)} />}
      <Button label="Save player" isLoading={savePlayer.isPending} onPress={submitPlayer} />
      {player && <DeletePlayerButton poolId={poolId} player={player} onDeleted={onClose} />}
    </Sheet>
  );
}

type DeletePlayerButtonProps = { poolId: string; player: SchedulePlayer; onDeleted: () => void };

function DeletePlayerButton({ poolId, player, onDeleted }: DeletePlayerButtonProps) {
  const deletion = useDeletePlayer(poolId, player.id);
  return (
    <DestructiveButton
      label="Delete player"
      title={`Delete ${player.name}?`}
      consequence="Nobody will be able to call this player. You can add them again later."
      confirmLabel="Delete"
      cancelLabel="Don’t delete"
      mutation={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
    />
  );
}
