import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins for a pull only, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes itself to this element as children, through controlProps.
  return (
    <RefreshControl
      // Offline, a refetch stays pending until the phone reconnects.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
