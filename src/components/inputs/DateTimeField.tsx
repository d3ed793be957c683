import {
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppearanceContext, radii, spacing } from '../../themes';
import type { DateTimePickerProps } from '../../types';
import Touchable from '../buttons/Touchable';
import Icon from '../icons/Icon';
import ThemedText from '../texts/ThemedText';
import FieldFrame, { type FieldTexts } from './FieldFrame';
import { useInputBoxStyles } from './input-box-styles';

interface DateTimeFieldProps
  extends
    FieldTexts,
    Pick<
      DateTimePickerProps,
      'mode' | 'value' | 'maximumDate' | 'confirmLabel'
    > {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  valueLabel: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
  onChange(value: Date): void;
}

export default function DateTimeField({
  label,
  hint,
  error,
  DateTimePicker,
  valueLabel,
  action,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const appearance = useContext(AppearanceContext);
  const boxStyles = useInputBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(value: Date) {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueLabel}`}
          onPress={openPicker}
          borderRadius={radii.input}
          style={[
            boxStyles.box,
            styles.row,
            styles.box,
            error !== undefined && boxStyles.invalid,
          ]}
        >
          <Icon name="calendar" color="secondaryText" />
          <ThemedText style={[boxStyles.text, styles.value]}>
            {valueLabel}
          </ThemedText>
        </Touchable>
        {action}
        {isPickerOpen && (
          <DateTimePicker
            appearance={appearance}
            cancelLabel={t('common.cancel')}
            onConfirm={confirmValue}
            onCancel={() => setIsPickerOpen(false)}
            {...pickerProps}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1, gap: spacing.sm },
  value: { flex: 1 },
});
