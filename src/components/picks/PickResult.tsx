import { View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { OUTCOME_MARKS } from '@/constants/pickMarks';
import type { Schema } from '@/services/api/types';
import { formatSignedPoints } from '@/utils/formatNumber';

type PickResultProps = { outcome: Schema<'Outcome'>; points: number | null };

export function PickResult({ outcome, points }: PickResultProps) {
  const { label, icon, color } = OUTCOME_MARKS[outcome];
  const pointsLabel = formatSignedPoints(points ?? 0);
  return (
    <View accessible role="img" aria-label={`${label}, ${pointsLabel}`}>
      <StatusLabel icon={icon} color={color} variant="captionStrong" label={pointsLabel} />
    </View>
  );
}
