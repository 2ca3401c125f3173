import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** The bottom padding that lets scrolled content clear the home indicator and the tab bar. */
export function useListBottomPadding({ hasTabBar = false } = {}): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + spacing.lg + (hasTabBar ? sizes.tabBar : 0);
}
