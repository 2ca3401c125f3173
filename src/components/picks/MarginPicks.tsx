import { useCallback, useState } from 'react';

import { usePickEditor } from '@/contexts/PickEditorContext';
import type { PoolGame } from '@/services/api/models';
import { buildSelection } from '@/utils/picks/selections';

import { GameList } from './GameList';
import { MarginSheet } from './MarginSheet';
import { PickHint } from './PickHint';

export function MarginPicks() {
  const { validateChange } = usePickEditor();
  const [choice, setChoice] = useState<{ game: PoolGame; team: string }>();

  const openSheet = useCallback(
    (game: PoolGame, team: string) => {
      // The current pick opens even on a postponed game, so that it can be removed.
      const isAllowed = validateChange(
        (selections) => [
          selections.find((selection) => selection.gameId === game.id && selection.team === team) ??
            buildSelection({ gameId: game.id, team }),
        ],
        game.id,
      );
      if (isAllowed) setChoice({ game, team });
    },
    [validateChange],
  );

  return (
    <>
      <GameList
        header={<PickHint text="Pick one team, then say how much it will win by." />}
        onPressTeam={openSheet}
      />
      {choice && <MarginSheet {...choice} onClose={() => setChoice(undefined)} />}
    </>
  );
}
