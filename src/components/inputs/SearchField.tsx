import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, usePalette } from '../../themes';
import Icon from '../icons/Icon';
import { useInputBoxStyles } from './input-box-styles';

interface SearchFieldProps {
  /** Displayed as the placeholder, which leaves more height for the results. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export default function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps) {
  const boxStyles = useInputBoxStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondaryText}
        selectionColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          boxStyles.box,
          boxStyles.text,
          styles.input,
          isFocused && boxStyles.focused,
        ]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="secondaryText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 40,
    paddingVertical: spacing.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
});
