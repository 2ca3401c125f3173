import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { startTransition, useOptimistic, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { fonts } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type BaseTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/**
 * The themed, unframed input under every field. Inside a sheet it reports its focus, as the
 * bottom-sheet documentation requires of a custom input, so that the sheet clears the keyboard.
 */
export function BaseTextInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: BaseTextInputProps) {
  const { scheme, colors } = useTheme();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function handleChangeText(text: string) {
    // State held outside a sheet crosses its portal one render late. Without the optimistic value
    // the input would revert in between, which drops characters and moves the caret.
    if (sheetKeyboardState && value !== undefined) {
      startTransition(() => setDisplayedValue(text));
    }
    onChangeText?.(text);
  }

  function handleFocus(event: FocusEvent) {
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent) {
    if (sheetKeyboardState && sheetKeyboardState.get().target === event.nativeEvent.target) {
      sheetKeyboardState.set({ ...sheetKeyboardState.get(), target: undefined });
    }
    onBlur?.(event);
  }

  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={2}
      value={displayedValue}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
