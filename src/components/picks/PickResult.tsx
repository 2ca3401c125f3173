import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import type { ColorName } from '@/constants/theme';
import { formatSignedPoints } from '@/utils/formatNumber';
import type { SavedPick } from '@/utils/picks/types';

type Outcome = NonNullable<SavedPick['outcome']>;

export const OUTCOMES: Record<Outcome, { label: string; icon: IconName; color: ColorName }> = {
  win: { label: 'Won', icon: 'checkmark-circle', color: 'success' },
  loss: { label: 'Lost', icon: 'close-circle', color: 'error' },
  tie: { label: 'Tied', icon: 'remove-circle', color: 'textSecondary' },
};

export function PickResult({ outcome, points }: { outcome: Outcome; points: number | null }) {
  const { label, icon, color } = OUTCOMES[outcome];
  const pointsLabel = formatSignedPoints(points ?? 0);
  return (
    <View accessible role="img" aria-label={`${label}, ${pointsLabel}`}>
      <StatusLabel icon={icon} color={color} variant="captionStrong" label={pointsLabel} />
    </View>
  );
}
