import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { usePalette } from '../../themes';

/** The colors, text scaling and focus tracking that every `TextInput` shares. */
export function useThemedInput() {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const themedProps: TextInputProps = {
    maxFontSizeMultiplier: 2,
    placeholderTextColor: palette.secondaryText,
    selectionColor: palette.accent,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return { isFocused, themedProps };
}
