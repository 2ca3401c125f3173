import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormatIcon } from '@/components/ui/FormatIcon';
import type { PoolFormat } from '@/constants/formats';
import { spacing } from '@/constants/theme';

type SummaryCardProps = {
  format: PoolFormat;
  title: string;
  value: string;
  caption: string;
  onPress?: () => void;
};

export function SummaryCard({ format, title, value, caption, onPress }: SummaryCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="overline" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="scoreLarge">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <FormatIcon format={format} size={56} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
