import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { COMMIT_DISTANCE, type useEdgeSwipe } from '@/hooks/useEdgeSwipe';

const SIZE = 48;
const MAX_TRAVEL = COMMIT_DISTANCE + 24;

/** An arrow that follows the finger in from the edge, and is solid once a release would navigate. */
export function EdgeSwipeIndicator({ swipe }: { swipe: ReturnType<typeof useEdgeSwipe> }) {
  const styles = useStyles();
  const { edge, distance, fingerY } = swipe;
  const direction = edge === 'left' ? 1 : -1;
  const followStyle = useAnimatedStyle(() => {
    const travel = distance.get();
    const isCommitted = travel >= COMMIT_DISTANCE;
    return {
      opacity: isCommitted ? 1 : interpolate(travel, [0, COMMIT_DISTANCE], [0, 0.7]),
      transform: [
        { translateX: direction * Math.min(travel, MAX_TRAVEL) },
        // Above the finger, which would cover it.
        { translateY: fingerY.get() - SIZE * 1.5 },
        { scale: isCommitted ? 1 : 0.85 },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`${edge}-edge-indicator`}
      style={[styles.indicator, { [edge]: -SIZE }, followStyle]}
    >
      <Icon name={edge === 'left' ? 'arrow-back' : 'arrow-forward'} size={26} color="textInverse" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
