import { useState } from 'react';

import { BaseTextInput, type BaseTextInputProps } from '@/components/ui/BaseTextInput';
import { fonts, radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

type ScoreInputProps = BaseTextInputProps & { label: string; error?: string; isLarge?: boolean };

export function ScoreInput({ label, error, isLarge = false, ...inputProps }: ScoreInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <BaseTextInput
      aria-label={label}
      accessibilityHint={error}
      inputMode="numeric"
      placeholder="–"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isLarge ? styles.large : styles.small,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    padding: 0,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.background,
    fontFamily: fonts.display,
    textAlign: 'center',
  },
  large: { width: 96, minHeight: 64, fontSize: 40 },
  small: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, fontSize: 22 },
  focused: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderWidth: 2, borderColor: colors.error },
}));
