import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/theme';
import { useGridAction, type Box, type GridAction } from '@/hooks/box/useBox';
import { getErrorMessage } from '@/services/api/errors';
import { pluralize } from '@/utils/formatText';

import { SQUARE_COUNT } from './squares';

const CONFIRMATIONS = {
  lock: {
    title: 'Lock the grid?',
    consequence:
      'Nobody can claim or release a square. You can unlock it until kickoff or the draw.',
    confirmLabel: 'Lock',
  },
  unlock: {
    title: 'Unlock the grid?',
    consequence:
      'Members can claim and release squares again, until you lock it or the game starts.',
    confirmLabel: 'Unlock',
  },
  draw: {
    title: 'Draw the digits?',
    consequence:
      'Each row and column gets a random digit from 0 to 9. The draw happens once and can’t be undone.',
    confirmLabel: 'Draw',
  },
} satisfies Record<GridAction, object>;

/** The commissioner's lock, unlock and draw. It renders no button after the draw. */
export function GridActions({ poolId, box }: { poolId: string; box: Box }) {
  const [action, setAction] = useState<GridAction>();
  return (
    <>
      {box.rowDigits === null && (
        <View style={styles.row}>
          {box.isLocked && box.canUnlock && (
            <Button
              label="Unlock grid"
              icon="lock-open-outline"
              variant="outlined"
              onPress={() => setAction('unlock')}
              style={styles.button}
            />
          )}
          <Button
            label={box.isLocked ? 'Draw digits' : 'Lock grid'}
            icon={box.isLocked ? 'dice-outline' : 'lock-closed-outline'}
            variant={box.isLocked || box.squares.length === SQUARE_COUNT ? 'filled' : 'outlined'}
            onPress={() => setAction(box.isLocked ? 'draw' : 'lock')}
            style={styles.button}
          />
        </View>
      )}
      {action && (
        <GridActionSheet
          poolId={poolId}
          box={box}
          action={action}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

type GridActionSheetProps = { poolId: string; box: Box; action: GridAction; onClose: () => void };

function GridActionSheet({ poolId, box, action, onClose }: GridActionSheetProps) {
  const mutation = useGridAction(poolId, action);
  const { consequence, ...labels } = CONFIRMATIONS[action];
  const openCount = SQUARE_COUNT - box.squares.length;
  const openSquaresNote =
    action !== 'unlock' && openCount > 0
      ? ` ${pluralize(openCount, 'square is', 'squares are')} unclaimed; a quarter that lands on one has no winner.`
      : '';

  return (
    <ConfirmSheet
      isOpen
      {...labels}
      consequence={consequence + openSquaresNote}
      isDestructive={false}
      isLoading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
