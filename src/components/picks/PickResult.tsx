import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OUTCOME_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import type { Schema } from '@/services/api/types';
import { formatSignedPoints } from '@/utils/formatNumber';

type PickResultProps = {
  outcome: Schema<'Outcome'>;
  points: number | null;
  /** Puts the icon above the points, for a narrow cell. */
  isStacked?: boolean;
};

export function PickResult({ outcome, points, isStacked = false }: PickResultProps) {
  const { label, icon, color } = OUTCOME_MARKS[outcome];
  const pointsLabel = formatSignedPoints(points ?? 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${pointsLabel}`}
      style={isStacked ? styles.column : styles.row}
    >
      <Icon name={icon} size={15} color={color} />
      <AppText variant="captionStrong" color={color}>
        {pointsLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { alignItems: 'center' },
});
