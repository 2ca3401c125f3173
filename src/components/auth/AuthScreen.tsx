import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { palette, spacing } from '@/constants/theme';

/** The tallest form with the footnote. On a small phone the hero shrinks to leave this much. */
const FORM_HEIGHT = 400;
/** Keeps the button under the focused field clear of the keyboard too. */
const KEYBOARD_OFFSET = 112;

/** The frame of Sign in and Profile setup: the brand above a form. */
export function AuthScreen({ children }: PropsWithChildren) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const heroHeight = Math.min(height / 2, height - FORM_HEIGHT);

  return (
    <Screen isFullBleed keyboardOffset={KEYBOARD_OFFSET}>
      <StatusBar style="light" />
      <View style={[styles.hero, { minHeight: heroHeight, paddingTop: top }]}>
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

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl + spacing.sm },
  form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: 20 },
  footnote: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
