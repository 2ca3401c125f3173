import { fonts, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/services/services';
import dayjs from 'dayjs';

export function BrowserDateTimeInput({ accessibilityLabel, value, onChange }: DateTimeInputProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      value={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => target.value && onChange(dayjs(target.value).toDate())}
      style={{
        boxSizing: 'border-box',
        height: sizes.input,
        paddingInline: spacing.lg,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.input,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
