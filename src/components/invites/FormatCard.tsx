import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormatIcon } from '@/components/ui/FormatIcon';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats, type PoolFormat } from '@/constants/formats';
import { spacing } from '@/constants/theme';

type FormatCardProps = { format: PoolFormat; title: string; description: string };

/** Describes a pool on its format's color, before the user creates or joins it. */
export function FormatCard({ format, title, description }: FormatCardProps) {
  return (
    <Card style={styles.card}>
      <YardLineBackdrop color={formats[format].color} />
      <FormatIcon format={format} size={44} isOnColor />
      <View accessible style={styles.texts}>
        <AppText variant="subheading" color="textOnColor">
          {title}
        </AppText>
        <AppText color="textOnColor">{description}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
