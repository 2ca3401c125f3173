import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ResultValues } from '@/schemas/result';
import { STATUS_LABELS } from '@/utils/admin/resultText';

/** Chips sized to their labels, which wrap: five equal segments would clip on a small phone. */
export function StatusField() {
  const styles = useStyles();
  const { field } = useController<ResultValues, 'status'>({ name: 'status' });

  return (
    <View role="radiogroup" aria-label="Status" style={styles.group}>
      {Object.entries(STATUS_LABELS).map(([status, label]) => {
        const isSelected = status === field.value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(status)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'textInverse' : 'text'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedChip: { backgroundColor: colors.text },
}));
