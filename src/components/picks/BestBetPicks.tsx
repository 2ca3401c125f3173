import { useTeamPress } from '@/hooks/picks/useTeamPress';
import { toggleSingleSelection } from '@/utils/picks/selections';

import { GameList } from './GameList';
import { PickHint } from './PickHint';

export function BestBetPicks() {
  return (
    <GameList
      header={<PickHint text="Pick the one team you’re surest will cover the spread." />}
      onPressTeam={useTeamPress(toggleSingleSelection)}
    />
  );
}
