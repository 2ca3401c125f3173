import { useState } from 'react';
import { View } from 'react-native';

import { opacities, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<BaseTextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value ?? '').length;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="bodyStrong">
          {label}
        </AppText>
      )}
      <BaseTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={error} />
            {hint && !error ? (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            ) : null}
          </View>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {characterCount} / {characterLimit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: 128,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  disabled: { opacity: opacities.disabled },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
