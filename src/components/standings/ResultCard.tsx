import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats, type PoolFormat } from '@/constants/formats';
import { palette, radii, spacing } from '@/constants/theme';

type ResultCardProps = {
  format: PoolFormat;
  title: string;
  winner: string;
  caption: string;
  children?: ReactNode;
};

/** Announces a winner on the format's color. */
export function ResultCard({ format, title, winner, caption, children }: ResultCardProps) {
  return (
    <Card isPadded={false}>
      <View style={styles.banner}>
        <YardLineBackdrop color={formats[format].color} />
        <View style={styles.trophy}>
          <Icon name="trophy" size={24} color="textOnHighlight" />
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="overline" color="textOnColor">
            {title}
          </AppText>
          <AppText variant="heading" color="textOnColor">
            {winner}
          </AppText>
          <AppText variant="caption" color="textOnColor">
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  trophy: { padding: spacing.md, borderRadius: radii.full, backgroundColor: palette.gold },
  texts: { flex: 1 },
});
