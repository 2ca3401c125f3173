import { useTeamPress } from '@/hooks/picks/useTeamPress';
import { upsertSelection } from '@/utils/picks/selections';

import { GameList } from './GameList';

/** A second tap on a team keeps it: no pick is never better than either side. */
export function PickemPicks() {
  return <GameList isPickRequired onPressTeam={useTeamPress(upsertSelection)} />;
}
