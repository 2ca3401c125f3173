import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function StepProgress({
  steps,
  stepIndex,
}: {
  steps: readonly string[];
  stepIndex: number;
}) {
  const position = `Step ${stepIndex + 1} of ${steps.length}`;
  useAnnouncement(`${position}: ${steps[stepIndex]}`);

  return (
    <View style={styles.block}>
      <View style={styles.labels}>
        <AppText variant="overline" color="textSecondary">
          {position}
        </AppText>
        <AppText variant="overline" color="textSecondary">
          {steps[stepIndex]}
        </AppText>
      </View>
      <ProgressBar label={position} value={stepIndex + 1} max={steps.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
