import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** A bar pinned above the home indicator, or above the keyboard while that is open. */
export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
