import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSaveResult } from '@/hooks/admin/useSaveResult';
import { getErrorMessage } from '@/services/api/errors';
import type { AdminGame, Pool } from '@/services/api/models';
import { describeResult } from '@/utils/admin/resultText';
import { pluralize } from '@/utils/formatText';

type ClearResultButtonProps = {
  pool: Pool;
  game: AdminGame;
  isShared: boolean;
  onCleared: () => void;
};

export function ClearResultButton({ pool, game, isShared, onCleared }: ClearResultButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const clearResult = useSaveResult(pool.id, game);
  const hasFeed = pool.leagueId !== null;
  const label = hasFeed ? 'Clear override' : 'Clear result';
  const source = hasFeed ? 'the feed’s result' : 'the schedule’s status';
  const scope = isShared ? ` here and in ${pluralize(game.otherPools.length, 'other pool')}` : '';

  return (
    <>
      <Button label={label} variant="destructiveText" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={() => clearResult.mutate({ isShared }, { onSuccess: onCleared })}
        title={`${label}?`}
        consequence={`The game returns to ${source} (${describeResult(game, game.feed)})${scope}, and the standings are rescored.`}
        confirmLabel="Clear"
        isLoading={clearResult.isPending}
        error={clearResult.error ? getErrorMessage(clearResult.error) : undefined}
      />
    </>
  );
}
