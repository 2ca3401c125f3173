import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins for a pull only, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes itself to this element as children, through controlProps.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
