import { usePickEditor } from '@/contexts/PickEditorContext';
import { useTeamPress } from '@/hooks/picks/useTeamPress';
import { upsertSelection } from '@/utils/picks/selections';

import { GameList } from './GameList';
import { PickHint } from './PickHint';

/** A second tap on a team keeps it: no pick is never better than either side. */
export function PickemPicks() {
  const { games, usesSpread } = usePickEditor();
  const hasUnscoredLines = !usesSpread && games.some((game) => game.hasLine);
  return (
    <GameList
      header={
        hasUnscoredLines ? (
          <PickHint text="Pick the winners. Spreads are only a guide." />
        ) : undefined
      }
      isPickRequired
      onPressTeam={useTeamPress(upsertSelection)}
    />
  );
}
