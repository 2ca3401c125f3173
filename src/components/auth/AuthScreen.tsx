import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { palette, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const HERO_HEIGHT_RATIO = 0.5;
/** Keeps the button under the focused field clear of the keyboard too. */
const KEYBOARD_OFFSET = 112;

/** The frame of Sign in and Profile setup: the brand above a form. */
export function AuthScreen({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  return (
    <Screen isFullBleed keyboardOffset={KEYBOARD_OFFSET}>
      <StatusBar style="light" />
      <View style={[styles.hero, { minHeight: height * HERO_HEIGHT_RATIO, paddingTop: top }]}>
        <HeroBackdrop />
        <Wordmark layout="stacked" color="textOnColor" />
        <AppText variant="tab" color="textOnColor" align="center">
          Run the pool. Skip the spreadsheet.
        </AppText>
      </View>
      <View style={styles.form}>{children}</View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.footnote}>
        Hashmark keeps score. It never handles money.
      </AppText>
    </Screen>
  );
}

/** Fades into a dark background. A fade to white looks washed out, so light has a slanted edge. */
function HeroBackdrop() {
  const { scheme, colors } = useTheme();
  if (scheme === 'dark') return <YardLineBackdrop color={palette.brand} variant="hero" />;
  return (
    <>
      <YardLineBackdrop color={palette.brand} />
      <Svg
        aria-hidden
        width="100%"
        height={spacing.xxl}
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d="M0 0.9L1 0V1H0z" fill={colors.background} />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  edge: { position: 'absolute', bottom: -1, left: 0 },
  form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: 20 },
  footnote: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
