import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fonts } from '@/constants/theme';
import type { Box, SquarePosition } from '@/hooks/box/useBox';
import { getInitials } from '@/utils/formatText';

import { describeSquare } from './boxText';
import { findSquare, isPlayerSquare, isSameSquare } from './squares';
import { useSquareStyles } from './squareStyles';

type GridSquareProps = {
  box: Box;
  position: SquarePosition;
  proxyEntryId: string | undefined;
  isPending: boolean;
  /** Undefined disables the square. */
  onPress: (() => void) | undefined;
};

export function GridSquare({ box, position, proxyEntryId, isPending, onPress }: GridSquareProps) {
  const squareStyles = useSquareStyles();
  const square = findSquare(box, position);
  const isWinner = box.winners.some((winner) => isSameSquare(position, winner));
  const isHighlighted = isPlayerSquare(square, proxyEntryId);
  const color = isWinner ? 'textOnHighlight' : isHighlighted ? 'textInverse' : 'textSecondary';

  return (
    <Touchable
      aria-label={describeSquare(box, position)}
      aria-busy={isPending}
      disabled={!onPress || isPending}
      onPress={onPress}
      style={[
        squareStyles.square,
        square ? squareStyles.claimed : squareStyles.open,
        isHighlighted && squareStyles.own,
        isPending && !square && squareStyles.pending,
        isWinner && (square ? squareStyles.winner : squareStyles.unclaimedWinner),
        isSameSquare(position, box.leader) && squareStyles.leader,
      ]}
    >
      {square && (
        <AppText
          variant="footnote"
          color={color}
          allowFontScaling={false}
          style={[styles.initials, (isHighlighted || isWinner) && styles.emphasis]}
        >
          {getInitials(square.entryName)}
        </AppText>
      )}
      {isWinner && (
        <Icon name="star" size={8} color={square ? color : 'warning'} style={styles.star} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  initials: { fontSize: 11 },
  emphasis: { fontFamily: fonts.medium },
  star: { position: 'absolute', top: -1, right: -1 },
});
