import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useReleaseSquare, type Box, type SquarePosition } from '@/hooks/box/useBox';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { formatEntryName } from '@/utils/formatText';

import { describePosition, listSquareResults } from './boxText';
import { findSquare } from './squares';

type SquareSheetProps = { pool: Pool; box: Box; position: SquarePosition; onClose: () => void };

/** Who holds a square, and its release by the member or the commissioner. */
export function SquareSheet({ pool, box, position, onClose }: SquareSheetProps) {
  const release = useReleaseSquare(pool.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const square = findSquare(box, position);
  const canRelease = square?.isMine === true && !box.isLocked;
  const canUnclaim = square !== undefined && pool.isCommissioner && !canRelease;
  const releaseSquare = () => release.mutate(position, { onSuccess: onClose });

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
      {release.error && <Banner tone="error" message={getErrorMessage(release.error)} />}
      {canRelease && (
        <Button label="Release square" isLoading={release.isPending} onPress={releaseSquare} />
      )}
      {canUnclaim && !isConfirming && (
        <Button
          label="Unclaim square"
          variant="destructiveText"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {canUnclaim && isConfirming && (
        <>
          <AppText align="center">{describeUnclaim(box, square.entryName)}</AppText>
          <Button
            label="Unclaim"
            variant="destructive"
            isLoading={release.isPending}
            onPress={releaseSquare}
          />
        </>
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
