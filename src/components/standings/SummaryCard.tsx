import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';

type SummaryCardProps = {
  title: string;
  value: string;
  /** Shown beside `value`. */
  valueDetail?: ReactNode;
  caption: string;
  graphic: ReactNode;
  onPress?: () => void;
};

export function SummaryCard(props: SummaryCardProps) {
  const { title, value, valueDetail, caption, graphic, onPress } = props;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="overline" color="textSecondary">
          {title}
        </AppText>
        <View style={styles.value}>
          <AppText variant="scoreLarge">{value}</AppText>
          {valueDetail}
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {graphic}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
});
