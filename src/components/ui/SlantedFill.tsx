import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { YardLines } from './YardLines';

export const SLANT_WIDTH = 12;

// Each polygon extends one unit under the rectangle, which hides the anti-aliased seam.
const EDGE_POINTS = {
  right: `0,0 ${SLANT_WIDTH + 1},0 1,100 0,100`,
  left: `${SLANT_WIDTH},0 ${SLANT_WIDTH + 1},0 ${SLANT_WIDTH + 1},100 0,100`,
};

type SlantedFillProps = {
  color: string;
  slantedEdge: 'left' | 'right';
  hasYardLines?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Fills the parent view with a color whose one edge leans like the logo. Render it first. */
export function SlantedFill({ color, slantedEdge, hasYardLines = false, style }: SlantedFillProps) {
  const isRight = slantedEdge === 'right';
  return (
    <View aria-hidden style={[styles.layer, style]}>
      <View
        style={[
          styles.rectangle,
          isRight ? styles.insetRight : styles.insetLeft,
          { backgroundColor: color },
        ]}
      />
      <View style={[styles.edge, { [slantedEdge]: 0 }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SLANT_WIDTH + 1} 100`}
          preserveAspectRatio="none"
        >
          <Polygon points={EDGE_POINTS[slantedEdge]} fill={color} />
        </Svg>
      </View>
      {hasYardLines && (
        <View style={[StyleSheet.absoluteFill, isRight ? styles.insetRight : styles.insetLeft]}>
          <YardLines />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  rectangle: { flex: 1 },
  insetRight: { marginRight: SLANT_WIDTH },
  insetLeft: { marginLeft: SLANT_WIDTH },
  edge: { position: 'absolute', top: 0, bottom: 0, width: SLANT_WIDTH + 1 },
});
