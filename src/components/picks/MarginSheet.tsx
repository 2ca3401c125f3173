import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useSlotPick } from '@/hooks/picks/usePicks';
import type { PoolGame } from '@/services/api/models';
import { formatMatchup, getTeam, getTeamLine } from '@/utils/picks/games';
import { buildSelection } from '@/utils/picks/selections';
import type { Selection } from '@/utils/picks/types';

const MIN_MARGIN = 1;
const MAX_MARGIN = 99;

type MarginSheetProps = { game: PoolGame; team: string; onClose: () => void };

export function MarginSheet({ game, team: abbreviation, onClose }: MarginSheetProps) {
  const { changePicks } = usePickEditor();
  const pick = useSlotPick(game.id);
  const team = getTeam(game, abbreviation);
  const savedMargin = pick?.team === abbreviation ? pick.margin : null;
  const lineMargin = Math.max(MIN_MARGIN, Math.ceil(-getTeamLine(game, abbreviation)));
  const [initialMargin] = useState(savedMargin ?? lineMargin);
  const [margin, setMargin] = useState(initialMargin);
  const [isValid, setIsValid] = useState(true);

  function savePicks(selections: Selection[]) {
    if (changePicks(() => selections, game.id)) onClose();
  }

  return (
    <Sheet
      isOpen
      title={`${team.nickname} by how much?`}
      subtitle={formatMatchup(game)}
      hasUnsavedChanges={margin !== initialMargin || !isValid}
      onClose={onClose}
    >
      <View style={styles.choice}>
        <TeamBadge team={team} size={56} />
        <Stepper
          label="Margin"
          isLabelHidden
          value={margin}
          min={MIN_MARGIN}
          max={MAX_MARGIN}
          onChange={setMargin}
          onValidityChange={setIsValid}
        />
      </View>
      <Button
        label="Save pick"
        isDisabled={!isValid}
        onPress={() => savePicks([buildSelection({ gameId: game.id, team: abbreviation, margin })])}
      />
      {savedMargin !== null && (
        <Button label="Remove pick" variant="destructiveText" onPress={() => savePicks([])} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.sm },
});
