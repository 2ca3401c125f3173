import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { fonts, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatPoints } from '@/utils/formatNumber';
import { describeRange, parseNumberInRange, type NumberRange } from '@/utils/numberRange';

import { BaseTextInput } from './BaseTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { RowContent } from './RowContent';

type StepperProps = {
  label: string;
  description?: string;
  /** Keeps `label` for screen readers only and centers a larger control. */
  isLabelHidden?: boolean;
  value: number;
  /** Receives only values that are within the range and on a step. */
  onChange: (value: number) => void;
  /** Reports whether the typed text is valid, so that a form can block its submission. */
  onValidityChange?: (isValid: boolean) => void;
  min: number;
  max: number;
  step?: NumberRange['step'];
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
  /** Shown beside the control in place of `label`, which stays for screen readers. */
  children?: ReactNode;
};

function getKeyboardType({ min, step }: NumberRange) {
  // The iOS number pads have no minus key. Android shows its default keyboard for this type.
  if (min < 0) {
    return 'numbers-and-punctuation';
  }
  return step === 1 ? 'number-pad' : 'decimal-pad';
}

export function Stepper({
  label,
  description,
  isLabelHidden = false,
  value,
  onChange,
  onValidityChange,
  min,
  max,
  step = 1,
  formatValue = formatPoints,
  isDisabled = false,
  children,
}: StepperProps) {
  const styles = useStyles();
  const [draft, setDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const range = { min, max, step };
  const isInvalid = draft !== null && parseNumberInRange(draft, range) === null;
  const isIncomplete = isFocused && !/\d/.test(draft ?? '');
  const hasError = isInvalid && !isIncomplete;

  function handleChangeText(text: string) {
    const typedValue = parseNumberInRange(text, range);
    setDraft(text);
    onValidityChange?.(typedValue !== null);
    if (typedValue !== null) {
      onChange(typedValue);
    }
  }

  function handleBlur() {
    setIsFocused(false);
    if (!isInvalid) {
      setDraft(null);
    }
  }

  function stepValue(delta: number) {
    void selectionAsync();
    setDraft(null);
    onValidityChange?.(true);
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={[styles.field, isLabelHidden && styles.centered]}>
      <View style={styles.row}>
        {children ?? (!isLabelHidden && <RowContent title={label} subtitle={description} />)}
        <View style={[styles.control, hasError && styles.invalid]}>
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            isDisabled={isDisabled || value <= min}
            onPress={() => stepValue(-step)}
            style={isLabelHidden && styles.largeButton}
          />
          <BaseTextInput
            aria-label={label}
            value={draft ?? formatValue(value)}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            editable={!isDisabled}
            keyboardType={getKeyboardType(range)}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            style={[styles.input, isLabelHidden && styles.largeInput]}
          />
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            isDisabled={isDisabled || value >= max}
            onPress={() => stepValue(step)}
            style={isLabelHidden && styles.largeButton}
          />
        </View>
      </View>
      <FieldError message={hasError ? describeRange(range) : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  input: {
    width: 60,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.display,
    fontSize: 22,
    textAlign: 'center',
  },
  largeInput: { width: 112, fontSize: 40 },
  largeButton: { width: 64, height: 64 },
}));
