import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { CODE_LENGTH } from '@/constants/codes';
import { spacing } from '@/constants/theme';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { CodeBoxes } from './CodeBoxes';
import { FieldError } from './FieldError';

type CharacterSet = 'digits' | 'alphanumeric';

const CHARACTER_SETS: Record<CharacterSet, { excluded: RegExp; inputProps: TextInputProps }> = {
  digits: {
    excluded: /\D/g,
    inputProps: {
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      textContentType: 'oneTimeCode',
    },
  },
  alphanumeric: {
    excluded: /[^A-Z0-9]/g,
    inputProps: {
      autoCapitalize: 'characters',
      autoComplete: 'off',
      keyboardType: 'ascii-capable',
    },
  },
};

type CodeInputProps = Pick<BaseTextInputProps, 'ref' | 'autoFocus' | 'editable'> & {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit produces a new code of full length. */
  onComplete?: (code: string) => void;
  characterSet?: CharacterSet;
  /** Finds the code in longer pasted text, such as a link. */
  extractCode?: (text: string) => string;
  error?: string;
};

/** One transparent input covers the boxes, so paste and auto-fill behave as in any text field. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  characterSet = 'digits',
  extractCode = (text) => text,
  error,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { excluded, inputProps: keyboardProps } = CHARACTER_SETS[characterSet];

  function handleChangeText(text: string) {
    const characters = extractCode(text).toUpperCase().replace(excluded, '');
    // A whole code that is pasted after existing characters replaces them.
    const isAppendedCode = characters.length === value.length + CODE_LENGTH;
    const code = isAppendedCode ? characters.slice(-CODE_LENGTH) : characters.slice(0, CODE_LENGTH);
    if (code === value) {
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <CodeBoxes
          code={value}
          isEditable
          hasError={Boolean(error)}
          focusedIndex={isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined}
        />
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          style={styles.input}
          {...keyboardProps}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // iOS does not hit-test a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
