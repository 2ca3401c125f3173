import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

import { PullToRefresh } from './PullToRefresh';
import { ScreenFooter } from './ScreenFooter';

type ScreenProps = {
  children: ReactNode;
  /** Pinned above the content, and responsible for the top inset, as ScreenHeader is. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False when the content is its own list; it then gets no padding. */
  isScrollable?: boolean;
  /** Removes the gutter and the top inset, for content that extends under the status bar. */
  isFullBleed?: boolean;
  hasTabBar?: boolean;
  /** The space to keep between the focused field and the keyboard, or the footer above it. */
  keyboardOffset?: number;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isFullBleed = false,
  hasTabBar = false,
  keyboardOffset = spacing.xxl,
  onRefresh,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const listBottomPadding = useListBottomPadding({ hasTabBar });
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, !header && !isFullBleed && { paddingTop: top }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Lets a hardware keyboard scroll content that takes no focus, such as a skeleton.
          tabIndex={0}
          bottomOffset={(footer ? footerHeight : 0) + keyboardOffset}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[
            styles.scrollContent,
            !isFullBleed && styles.padded,
            { paddingBottom: footer ? spacing.lg : listBottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  fixedContent: { flex: 1 },
}));
