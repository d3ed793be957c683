import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { createStyleHook, radii, spacing, usePalette } from '../../themes';
import Icon from '../icons/Icon';
import ThemedText from '../texts/ThemedText';
import FieldFrame, { type FieldTexts } from './FieldFrame';
import { useInputBoxStyles } from './input-box-styles';

interface SelectFieldProps<Value> extends FieldTexts {
  options: readonly Value[];
  /** Also labels a `value` that is not in `options`, such as null. */
  getOptionLabel(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

export default function SelectField<Value extends string | null>({
  label,
  hint,
  error,
  options,
  getOptionLabel,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = getOptionLabel(value);
  // `Dropdown` cannot select a null value, so items are identified by a string.
  const items = options.map(option => ({
    id: String(option),
    label: getOptionLabel(option),
    option,
  }));

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Dropdown
        // An anchored list has no room below a field near the bottom edge.
        mode="modal"
        data={items}
        labelField="label"
        valueField="id"
        value={String(value)}
        placeholder={valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        autoScroll={false}
        onChange={item => onChange(item.option)}
        onFocus={handleOpen}
        onBlur={() => setIsOpen(false)}
        renderRightIcon={() => (
          <View style={styles.chevron}>
            <Icon name="chevronDown" color="secondaryText" />
          </View>
        )}
        renderItem={(item, isSelected) => (
          <View style={styles.option}>
            <ThemedText style={styles.optionLabel}>{item.label}</ThemedText>
            {isSelected && <Icon name="check" color="accentText" />}
          </View>
        )}
        flatListProps={{
          accessibilityLabel: label,
          ListHeaderComponent: (
            <ThemedText role="heading" variant="heading" style={styles.title}>
              {label}
            </ThemedText>
          ),
        }}
        activeColor={palette.input}
        backgroundColor={palette.scrim}
        selectedTextProps={{ maxFontSizeMultiplier: 2 }}
        selectedTextStyle={[boxStyles.text, styles.value]}
        placeholderStyle={[boxStyles.text, styles.value, styles.placeholder]}
        containerStyle={styles.list}
        style={[
          boxStyles.box,
          styles.box,
          isOpen && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  // Only the box's content is tappable, so `value` and `chevron` hold the padding.
  box: { paddingHorizontal: 0 },
  value: { paddingLeft: spacing.md },
  chevron: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  placeholder: { color: palette.secondaryText },
  list: {
    maxHeight: '85%',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.background,
  },
  title: { padding: spacing.lg },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  optionLabel: { flex: 1 },
}));
