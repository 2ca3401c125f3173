import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useReleaseSquare, type Box, type SquarePosition } from '@/hooks/box/useBox';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { formatEntryName } from '@/utils/formatText';

import { describePosition, listSquareResults } from './boxText';
import { findSquare, isPlayerSquare } from './squares';

type SquareSheetProps = {
  pool: Pool;
  box: Box;
  position: SquarePosition;
  proxyEntryId: string | undefined;
  onClose: () => void;
};

/** Who holds a square, and its release by the member or the commissioner. */
export function SquareSheet({ pool, box, position, proxyEntryId, onClose }: SquareSheetProps) {
  const release = useReleaseSquare(pool.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const currentSquare = findSquare(box, position);
  // A release stays pending until after the refetch, when the box no longer has the square.
  const [initialSquare] = useState(currentSquare);
  const square = release.isIdle || release.isError ? currentSquare : initialSquare;
  const canRelease = isPlayerSquare(square, proxyEntryId) && !box.isLocked;
  const canUnclaim = square !== undefined && pool.isCommissioner && !canRelease;
  const releaseSquare = () => release.mutate(position, { onSuccess: onClose });
  const errorMessage = release.error ? getErrorMessage(release.error) : undefined;

  if (canUnclaim && isConfirming) {
    return (
      <ConfirmSheet
        isOpen
        title="Unclaim this square?"
        consequence={describeUnclaim(box, square.entryName)}
        confirmLabel="Unclaim"
        isLoading={release.isPending}
        error={errorMessage}
        onConfirm={releaseSquare}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      isBusy={release.isPending}
      title={square ? formatEntryName(square) : 'Unclaimed'}
      subtitle={describePosition(box, position)}
    >
      {listSquareResults(box, position).map((result) => (
        <View key={result} style={styles.note}>
          <StatusLabel icon="trophy" color="warning" variant="label" label={result} />
        </View>
      ))}
      {square?.isProxyClaim && (
        <View style={styles.note}>
          <StatusLabel icon="person" label="Claimed by the commissioner" />
        </View>
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {canRelease && (
        <Button label="Release square" isLoading={release.isPending} onPress={releaseSquare} />
      )}
      {canUnclaim && (
        <Button
          label="Unclaim square"
          variant="destructiveText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button label="Close" variant="outlined" isDisabled={release.isPending} onPress={onClose} />
    </Sheet>
  );
}

function describeUnclaim(box: Box, entryName: string): string {
  if (box.isLocked && !box.canUnlock) {
    return `${entryName} loses this square and any quarter that it wins. Nobody can claim it again, so this can’t be undone.`;
  }
  return `${entryName} loses this square, and anyone can claim it while the grid is open.`;
}

const styles = StyleSheet.create({ note: { alignItems: 'center' } });
