import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { transition } from '@/constants/theme';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { Schema } from '@/services/api/types';

import { useSquareStyles } from './squareStyles';

const REVEAL_INTERVAL_MS = 70;

type DigitCellProps = {
  team: Schema<'TeamPublic'>;
  /** Undefined before the draw. */
  digit: number | undefined;
  revealIndex: number;
};

/** Digits that are drawn while the grid is on screen appear one after another. */
export function DigitCell({ team, digit, revealIndex }: DigitCellProps) {
  const squareStyles = useSquareStyles();
  const { fill, text } = useTeamColors(team);
  const isDrawn = digit !== undefined;
  const scale = useSharedValue(isDrawn ? 1 : 0);
  const revealStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isDrawn) scale.set(withDelay(revealIndex * REVEAL_INTERVAL_MS, withTiming(1, transition)));
  }, [isDrawn, revealIndex, scale]);

  const label = (
    <AppText variant="scoreSmall" allowFontScaling={false} style={[styles.digit, { color: text }]}>
      {digit ?? '?'}
    </AppText>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${team.nickname} digit ${digit ?? 'not drawn'}`}
      style={[squareStyles.square, { backgroundColor: fill }]}
    >
      {isDrawn ? <Animated.View style={revealStyle}>{label}</Animated.View> : label}
    </View>
  );
}

const styles = StyleSheet.create({ digit: { fontSize: 18 } });
