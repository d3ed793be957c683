import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import Icon from '../icons/Icon';
import { useInputBoxStyles } from './input-box-styles';
import { useThemedInput } from './useThemedInput';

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
  const { isFocused, themedProps } = useThemedInput();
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
        {...themedProps}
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
