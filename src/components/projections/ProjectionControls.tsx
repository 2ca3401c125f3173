import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

type ProjectionControlsProps = {
  poolId: string;
  /** Whether the table on screen has a game in play. */
  isLive: boolean;
  isProjecting: boolean;
  onChange: (isProjecting: boolean) => void;
};

export function ProjectionControls(props: ProjectionControlsProps) {
  const { poolId, isLive, isProjecting, onChange } = props;
  return (
    <View style={styles.row}>
      {isLive && (
        <Button
          label="If scores hold"
          accessibilityLabel={isProjecting ? 'If scores hold: turn off' : 'If scores hold'}
          icon={isProjecting ? 'close-circle' : 'pulse'}
          variant={isProjecting ? 'filled' : 'outlined'}
          isCompact
          onPress={() => onChange(!isProjecting)}
          style={styles.button}
        />
      )}
      <Button
        label="What if"
        icon="git-branch-outline"
        variant="outlined"
        isCompact
        onPress={() => router.push(`/pools/${poolId}/what-if`)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
