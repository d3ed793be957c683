import moment from 'moment';
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { Dialog, PillButton, ThemedText } from '../../../src/components';
import type { DateTimePickerProps } from '../../../src/types';

const INPUTS = {
  date: {
    type: 'date',
    title: 'Date',
    valueFormat: moment.HTML5_FMT.DATE,
    displayFormat: 'll',
  },
  datetime: {
    type: 'datetime-local',
    title: 'Date and time',
    valueFormat: moment.HTML5_FMT.DATETIME_LOCAL,
    displayFormat: 'lll',
  },
};

export default function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  appearance,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { type, title, valueFormat, displayFormat } = INPUTS[mode];
  const [inputValue, setInputValue] = useState(
    moment(value).format(valueFormat),
  );
  const selected = moment(inputValue, valueFormat, true);
  const maximum = maximumDate && moment(maximumDate);
  // The `max` attribute limits the calendar, but not what is typed.
  const isAfterMaximum = maximum !== undefined && selected.isAfter(maximum);

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <input
        type={type}
        aria-label={title}
        data-testid="date-time-input"
        value={inputValue}
        max={maximum?.format(valueFormat)}
        onChange={event => setInputValue(event.target.value)}
        style={{ ...inputStyle, colorScheme: appearance }}
      />
      {isAfterMaximum && (
        <ThemedText color="errorText">
          Choose {maximum.format(displayFormat)} or earlier.
        </ThemedText>
      )}
      <View testID="date-time-confirm">
        <PillButton
          label={confirmLabel}
          isDisabled={!selected.isValid() || isAfterMaximum}
          onPress={() => onConfirm(selected.toDate())}
        />
      </View>
      <PillButton variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Dialog>
  );
}

const inputStyle: CSSProperties = {
  minHeight: 52,
  padding: '0 16px',
  border: 0,
  borderRadius: 10,
  background: 'light-dark(#f1f1f1, #222222)',
  font: '16px NotoSans-Regular',
};
