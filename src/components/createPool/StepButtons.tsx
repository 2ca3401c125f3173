import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

type StepButtonsProps = ComponentProps<typeof Button> & {
  /** Undefined on the first step. */
  onBack?: () => void;
};

/** Back, beside the step's main button. */
export function StepButtons({ onBack, ...buttonProps }: StepButtonsProps) {
  return (
    <View style={styles.row}>
      {onBack && (
        <Button
          label="Back"
          variant="outlined"
          isDisabled={buttonProps.isLoading}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <Button style={styles.mainButton} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  backButton: { flex: 1 },
  mainButton: { flex: 2 },
});
