import { View } from 'react-native';

import { usePickEditor } from '@/contexts/PickEditorContext';
import { useTeamPress } from '@/hooks/picks/useTeamPress';
import { pluralize } from '@/utils/formatText';
import { formatTeamLine } from '@/utils/picks/games';
import { toggleSelection } from '@/utils/picks/selections';

import { FilledSlot } from './FilledSlot';
import { GameList } from './GameList';
import { listStyles } from './listStyles';
import { PickHint } from './PickHint';
import { PickSlots } from './PickSlots';

export function High5Picks() {
  const { pickLimit, usesSpread } = usePickEditor();
  return (
    <>
      <View style={listStyles.content}>
        <PickSlots
          columnCount={pickLimit}
          slotHeight={80}
          emptyLabel="Open"
          renderPick={(pick, game) => (
            <FilledSlot
              pick={pick}
              game={game}
              badgeSize={32}
              detail={formatTeamLine(game, pick.team, usesSpread)}
            />
          )}
        />
      </View>
      <GameList
        header={<PickHint text={`Pick ${pluralize(pickLimit, 'team')} to cover the spread.`} />}
        onPressTeam={useTeamPress(toggleSelection)}
      />
    </>
  );
}
