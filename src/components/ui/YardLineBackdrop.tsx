import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { palette } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity, mixColors } from '@/utils/color';

import { YardLines } from './YardLines';

type YardLineBackdropProps = {
  color: string;
  /** `header` darkens toward the top. `hero` ends in the screen background at the bottom. */
  variant?: 'solid' | 'header' | 'hero';
};

/** Fills the parent view. Render it as the first child; a rounded parent must hide its overflow. */
export function YardLineBackdrop({ color, variant = 'solid' }: YardLineBackdropProps) {
  const { scheme } = useTheme();
  const hasShadedTop = variant === 'header' || (variant === 'hero' && scheme === 'light');

  return (
    <View style={[styles.layer, { backgroundColor: color }]}>
      {hasShadedTop && (
        <LinearGradient
          colors={[mixColors(color, palette.scrim, 0.35), color]}
          style={styles.layer}
        />
      )}
      <YardLines />
      {variant === 'hero' && <HeroEdge />}
    </View>
  );
}

/** A fade to white would reduce the contrast of white content, so the light theme has a slant. */
function HeroEdge() {
  const { scheme, colors } = useTheme();

  if (scheme === 'dark') {
    return (
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0.35, 1]}
        style={styles.layer}
      />
    );
  }
  return (
    <View aria-hidden style={styles.slant}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Polygon points="0,95 100,0 100,100 0,100" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // Extends one point past the backdrop to cover the anti-aliased seam.
  slant: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 36 },
});
