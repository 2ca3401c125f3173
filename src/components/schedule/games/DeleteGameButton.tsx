import { DestructiveButton } from '@/components/admin/DestructiveButton';
import { AppText } from '@/components/ui/AppText';
import { useDeleteGame, type ScheduleGame } from '@/hooks/schedule/useScheduleGames';

type DeleteGameButtonProps = { poolId: string; game: ScheduleGame; onDeleted: () => void };

export function DeleteGameButton({ poolId, game, onDeleted }: DeleteGameButtonProps) {
  const deletion = useDeleteGame(poolId, game.id);

  if (game.deletionRefusal) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {game.deletionRefusal} It can be cancelled, but not deleted.
      </AppText>
    );
  }
  return (
    <DestructiveButton
      label="Delete game"
      title="Delete this game?"
      consequence={`${game.away.name} @ ${game.home.name} leaves the schedule, with its spread and result. This can’t be undone.`}
      confirmLabel="Delete"
      cancelLabel="Don’t delete"
      mutation={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
    />
  );
}
