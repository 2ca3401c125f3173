import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { GameFormValues } from '@/schemas/schedule';
import { getServerNow } from '@/store/serverClock';

export function KickoffField({ control }: { control: Control<GameFormValues> }) {
  const { DateTimeInput } = useServices();
  const { field, fieldState } = useController({ control, name: 'kickoff' });
  const isMovedToPast = fieldState.isDirty && field.value.getTime() <= getServerNow();

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="bodyStrong">
        Kickoff, in your time zone
      </AppText>
      <DateTimeInput accessibilityLabel="Kickoff" value={field.value} onChange={field.onChange} />
      {isMovedToPast && (
        <AppText variant="caption" color="warning">
          That time has passed, so picks will lock as soon as you save.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
