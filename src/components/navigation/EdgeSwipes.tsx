import { useMemo, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EdgeSwipeContext } from '@/contexts/EdgeSwipeContext';
import { useEdgeSwipe } from '@/hooks/useEdgeSwipe';
import { goBack, goForward, useStackHistory } from '@/hooks/useStackHistory';

import { EdgeSwipeIndicator } from './EdgeSwipeIndicator';

/** On iOS the native stack swipes back by itself, with the screen following the finger. */
const HAS_NATIVE_BACK_SWIPE = Platform.OS === 'ios';

/** Back from the left edge and forward from the right, for the stack in `children`. */
export function EdgeSwipes({ children }: PropsWithChildren) {
  const { canGoBack, canGoForward } = useStackHistory();
  const backSwipe = useEdgeSwipe('left', canGoBack && !HAS_NATIVE_BACK_SWIPE, goBack);
  const forwardSwipe = useEdgeSwipe('right', canGoForward, goForward);
  const gestures = useMemo(
    () => [backSwipe.gesture, forwardSwipe.gesture],
    [backSwipe.gesture, forwardSwipe.gesture],
  );

  return (
    <GestureDetector gesture={Gesture.Race(...gestures)}>
      <View collapsable={false} style={styles.container}>
        <EdgeSwipeContext value={gestures}>{children}</EdgeSwipeContext>
        <EdgeSwipeIndicator swipe={backSwipe} />
        <EdgeSwipeIndicator swipe={forwardSwipe} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
