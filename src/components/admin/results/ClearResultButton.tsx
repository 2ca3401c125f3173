import { useSaveResult } from '@/hooks/admin/useSaveResult';
import type { AdminGame, Pool } from '@/services/api/models';
import { describeResult } from '@/utils/admin/resultText';
import { pluralize } from '@/utils/formatText';

import { DestructiveButton } from '../DestructiveButton';

type ClearResultButtonProps = {
  pool: Pool;
  game: AdminGame;
  isShared: boolean;
  onCleared: () => void;
};

export function ClearResultButton({ pool, game, isShared, onCleared }: ClearResultButtonProps) {
  const clearResult = useSaveResult(pool.id, game);
  const hasFeed = pool.leagueId !== null;
  const label = hasFeed ? 'Clear override' : 'Clear result';
  const source = hasFeed ? 'the feed’s result' : 'the schedule’s status';
  const scope = isShared ? ` here and in ${pluralize(game.otherPools.length, 'other pool')}` : '';

  return (
    <DestructiveButton
      label={label}
      title={`${label}?`}
      consequence={`The game returns to ${source} (${describeResult(game, game.feed)})${scope}, and the standings are rescored.`}
      confirmLabel="Clear"
      mutation={clearResult}
      onConfirm={() => clearResult.mutate({ isShared }, { onSuccess: onCleared })}
    />
  );
}
