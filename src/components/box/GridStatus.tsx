import { router } from 'expo-router';
import { useState } from 'react';

import { AddEntrySheet } from '@/components/entries/AddEntrySheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Box } from '@/hooks/box/useBox';
import type { MyEntry, Pool, PoolGame } from '@/services/api/models';
import { getVoidLabel } from '@/utils/picks/games';

import { isPlayerSquare, SQUARE_COUNT } from './squares';

type GridStatusProps = {
  pool: Pool;
  box: Box;
  hasEntry: boolean;
  proxyEntry: Pick<MyEntry, 'id' | 'name'> | undefined;
};

/** States what the member can do with the grid now. */
export function GridStatus({ pool, box, hasEntry, proxyEntry }: GridStatusProps) {
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const voidLabel = getVoidLabel(box.game);
  if (voidLabel) {
    return <Banner tone="warning" message={`This game was ${voidLabel.toLowerCase()}.`} />;
  }
  if (box.rowDigits) return <ScoreStatus pool={pool} game={box.game} />;
  if (box.isLocked) {
    const message = pool.isCommissioner
      ? 'No quarter has a winner until you draw the digits.'
      : 'The digits appear when the commissioner draws them.';
    return <Banner icon="lock-closed" title="The grid is locked" message={message} />;
  }
  return (
    <>
      {hasEntry ? (
        <ClaimCount box={box} proxyEntry={proxyEntry} />
      ) : (
        <Banner
          title="You don’t have an entry"
          message="Add one to claim squares."
          action={{ label: 'Add entry', onPress: () => setIsAddingEntry(true) }}
        />
      )}
      {isAddingEntry && <AddEntrySheet pool={pool} onClose={() => setIsAddingEntry(false)} />}
    </>
  );
}

function ScoreStatus({ pool, game }: { pool: Pool; game: PoolGame }) {
  if (!game.isLocked || game.status === 'final') return null;
  // A private schedule has no feed.
  if (pool.isCommissioner && pool.leagueId === null) {
    return (
      <Button
        label="Enter scores"
        icon="create-outline"
        onPress={() => router.push(`/pools/${pool.id}/admin/results?gameId=${game.id}`)}
      />
    );
  }
  if (game.status === 'live') return null;
  return <Banner icon="time-outline" message="Waiting for the first score." />;
}

function ClaimCount({ box, proxyEntry }: Pick<GridStatusProps, 'box' | 'proxyEntry'>) {
  const claimCount = box.squares.filter((square) => isPlayerSquare(square, proxyEntry?.id)).length;
  const isAtLimit = claimCount >= box.claimLimit;

  function getInstruction(): string {
    if (isAtLimit) return `Tap one of ${proxyEntry ? 'theirs' : 'yours'} to release it.`;
    if (box.squares.length === SQUARE_COUNT) return 'Every square is taken.';
    return 'Tap an open square to claim it.';
  }

  return (
    <Banner
      icon={isAtLimit ? 'checkmark-circle' : 'hand-left-outline'}
      title={`${proxyEntry ? `${proxyEntry.name} has` : 'You have'} ${claimCount} of ${box.claimLimit} squares`}
      message={`${getInstruction()} Digits are drawn after the grid locks.`}
    />
  );
}
