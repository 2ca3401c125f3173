import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity, mixColors } from '@/utils/color';

import { YardLines } from './YardLines';

type YardLineBackdropProps = {
  color: string;
  /** `header` darkens toward the top. `hero` fades into the screen background at the bottom. */
  variant?: 'solid' | 'header' | 'hero';
};

/** Fills the parent view. Render it as the first child; a rounded parent must hide its overflow. */
export function YardLineBackdrop({ color, variant = 'solid' }: YardLineBackdropProps) {
  const { scheme, colors } = useTheme();
  // White content needs the full color behind it, so the fade to a white background starts later.
  const fadeStart = scheme === 'dark' ? 0.35 : 0.8;

  return (
    <View style={[styles.layer, { backgroundColor: color }]}>
      {variant === 'header' && (
        <LinearGradient
          colors={[mixColors(color, palette.scrim, 0.35), color]}
          style={styles.layer}
        />
      )}
      <YardLines />
      {variant === 'hero' && (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[fadeStart, 1]}
          style={styles.layer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
