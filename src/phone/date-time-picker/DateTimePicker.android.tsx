import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { Appearance } from 'react-native';
import type { DateTimePickerProps } from '../../types';

/** Resolves to null if the dialog is dismissed or fails to open. */
function openDialog(
  mode: 'date' | 'time',
  value: Date,
  props: DateTimePickerProps,
): Promise<Date | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: props.maximumDate,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so 'datetime' opens two in sequence. */
async function pickValue(props: DateTimePickerProps): Promise<Date | null> {
  const { mode, value, maximumDate, appearance } = props;
  // The dialogs take their colors from the activity's night mode.
  Appearance.setColorScheme(appearance);

  let pickedValue = await openDialog('date', value, props);
  if (pickedValue && mode === 'datetime') {
    pickedValue = await openDialog('time', pickedValue, props);
  }
  // The dialogs apply `maximumDate` to the day only.
  if (pickedValue && maximumDate && pickedValue > maximumDate) {
    return maximumDate;
  }
  return pickedValue;
}

export default function DateTimePicker(props: DateTimePickerProps) {
  // Reopening a dialog for new props would reset the user's selection.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    let isOpen = true;
    pickValue(propsRef.current).then(pickedValue => {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (pickedValue) {
        propsRef.current.onConfirm(pickedValue);
      } else {
        propsRef.current.onCancel();
      }
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss('date');
        DateTimePickerAndroid.dismiss('time');
      }
    };
  }, []);

  return null;
}
