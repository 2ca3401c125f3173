import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/services/services';
import { formatTime } from '@/utils/formatTime';

import { Button } from './ui/Button';

/** Screens get this as `useServices().DateTimeInput`. */
export const NativeDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

function IosDateTimeInput({ accessibilityLabel, value, onChange }: DateTimeInputProps) {
  const { scheme } = useTheme();
  return (
    <View style={styles.row}>
      <DateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="datetime"
        display="compact"
        themeVariant={scheme}
        value={value}
        onValueChange={(_, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimeInput({ accessibilityLabel, value, onChange }: DateTimeInputProps) {
  const parts = [
    { mode: 'date', icon: 'calendar-outline', label: dayjs(value).format('ddd, MMM D, YYYY') },
    { mode: 'time', icon: 'time-outline', label: formatTime(value) },
  ] as const;

  return (
    <View style={styles.row}>
      {parts.map(({ mode, icon, label }) => (
        <Button
          key={mode}
          variant="outlined"
          icon={icon}
          label={label}
          accessibilityLabel={`${accessibilityLabel} ${mode}, ${label}`}
          onPress={() =>
            DateTimePickerAndroid.open({ mode, value, onValueChange: (_, date) => onChange(date) })
          }
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
  },
  button: { flexGrow: 1 },
});
