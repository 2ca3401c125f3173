import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/constants/theme';

const LINE_COUNT = 40;
const LINE_SPACING = 39;
const LINE_HEIGHT = 1000;
const LINE_SLANT = 190;

// One path that is larger than any screen; the SVG viewport clips it, so nothing is measured.
const LINES_PATH = Array.from(
  { length: LINE_COUNT },
  (_, index) => `M${(index + 1) * LINE_SPACING} 0l${-LINE_SLANT} ${LINE_HEIGHT}`,
).join('');

/** Faint slanted lines that fill the parent view. */
export function YardLines() {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Path d={LINES_PATH} stroke={palette.white} strokeOpacity={0.11} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
