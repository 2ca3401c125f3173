import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './ui/AppText';

type LegendItem = { label: string; symbol: ReactNode };

/** Explains the marks of the Field and the Grid, whose cells carry their own spoken labels. */
export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, symbol }) => (
        <View key={label} style={styles.item}>
          {symbol}
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
