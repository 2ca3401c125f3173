import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { palette, spacing } from '@/constants/theme';

const HERO_HEIGHT_RATIO = 0.5;

/** The frame of Sign in and Profile setup: the brand above a form. */
export function AuthScreen({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  return (
    <Screen isFullBleed keyboardOffset={KEYBOARD_OFFSET}>
      <StatusBar style="light" />
      <View style={[styles.hero, { minHeight: height * HERO_HEIGHT_RATIO, paddingTop: top }]}>
        <YardLineBackdrop color={palette.brand} variant="hero" />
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

/** Keeps the button under the focused field clear of the keyboard too. */
const KEYBOARD_OFFSET = 112;

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: 20 },
  footnote: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
