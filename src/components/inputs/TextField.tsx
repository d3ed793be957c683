import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { spacing } from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import FieldFrame, { type FieldTexts } from './FieldFrame';
import { useInputBoxStyles } from './input-box-styles';
import { useThemedInput } from './useThemedInput';

interface TextFieldProps
  extends FieldTexts, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  icon,
  ...inputProps
}: TextFieldProps) {
  const boxStyles = useInputBoxStyles();
  const { isFocused, themedProps } = useThemedInput();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          boxStyles.box,
          styles.row,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          {...themedProps}
          style={[
            boxStyles.text,
            styles.input,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 130, textAlignVertical: 'top' },
});
