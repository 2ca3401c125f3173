import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

/** `change` is positive for a rise. */
export function RankChange({ change, isLarge = false }: { change: number; isLarge?: boolean }) {
  if (change === 0) {
    return (
      <AppText variant="footnote" color="textSecondary">
        –
      </AppText>
    );
  }
  const color = change > 0 ? 'success' : 'error';
  return (
    <View style={styles.row}>
      <Icon name={change > 0 ? 'caret-up' : 'caret-down'} size={isLarge ? 16 : 11} color={color} />
      <AppText variant={isLarge ? 'bodyLarge' : 'footnote'} color={color}>
        {Math.abs(change)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 1 } });
