import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickDelayed } from '@/hooks/picks/useIsPickDelayed';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { formatSignedPoints } from '@/utils/formatNumber';
import { abbreviateName } from '@/utils/formatText';
import { describeGameState } from '@/utils/picks/games';
import type { DisplayedPick } from '@/utils/picks/types';

import { FilledSlot } from '../FilledSlot';
import { PickSlots } from '../PickSlots';

const MAX_COLUMN_COUNT = 3;

function describeCall(pick: DisplayedPick, game: PoolGame): string {
  if (pick.outcome === 'win') return `Scored · ${formatSignedPoints(pick.points ?? 0)}`;
  if (pick.outcome) return 'No touchdown';
  return game.status === 'final' ? 'Awaiting scorers' : describeGameState(game, getServerNow());
}

export function PlayerSlots({ onAddPlayer }: { onAddPlayer: () => void }) {
  const { pickLimit } = usePickEditor();
  return (
    <PickSlots
      columnCount={Math.min(pickLimit, MAX_COLUMN_COUNT)}
      slotHeight={128}
      emptyLabel="Add a player"
      onPressEmpty={onAddPlayer}
      renderPick={(pick, game) => <PlayerSlot pick={pick} game={game} />}
    />
  );
}

function PlayerSlot({ pick, game }: { pick: DisplayedPick; game: PoolGame }) {
  const isDelayed = useIsPickDelayed(pick);
  return (
    <FilledSlot
      pick={pick}
      game={game}
      badgeSize={42}
      title={abbreviateName(pick.playerName ?? '')}
      detail={isDelayed ? 'Pending' : describeCall(pick, game)}
    />
  );
}
