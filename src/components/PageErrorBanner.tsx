import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Banner } from './ui/Banner';

/** Reports that a later page of a table failed to load. */
export function PageErrorBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={styles.frame}>
      <Banner
        tone="error"
        message="Some entries couldn’t be loaded."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
