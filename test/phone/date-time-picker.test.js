import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import AndroidPicker from '../../src/phone/date-time-picker/DateTimePicker.android';
import IosPicker from '../../src/phone/date-time-picker/DateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const NOW = new Date(2027, 0, 7, 22, 0);
const YESTERDAY = new Date(2027, 0, 6, 22, 0);

let props;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  props = {
    mode: 'datetime',
    value: NOW,
    maximumDate: NOW,
    appearance: 'dark',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
});

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = date =>
    act(async () => getOpenDialog().onValueChange({}, date));

  test('date mode confirms after the date dialog', async () => {
    render(<AndroidPicker {...props} mode="date" />);

    await confirmDialog(YESTERDAY);

    expect(props.onConfirm.mock.calls).toEqual([[YESTERDAY]]);
  });

  test('datetime mode opens the time dialog on the picked day', async () => {
    render(<AndroidPicker {...props} />);

    await confirmDialog(YESTERDAY);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: YESTERDAY });
  });

  test('datetime mode confirms once, after the time dialog', async () => {
    const pickedTime = new Date(2027, 0, 6, 23, 30);
    render(<AndroidPicker {...props} />);

    await confirmDialog(YESTERDAY);
    await confirmDialog(pickedTime);

    expect(props.onConfirm.mock.calls).toEqual([[pickedTime]]);
  });

  test('a time after maximumDate becomes maximumDate', async () => {
    render(<AndroidPicker {...props} />);

    await confirmDialog(NOW);
    await confirmDialog(new Date(2027, 0, 7, 23, 30));

    expect(props.onConfirm.mock.calls).toEqual([[NOW]]);
  });

  test('dismissing the time dialog cancels', async () => {
    render(<AndroidPicker {...props} />);
    await confirmDialog(YESTERDAY);

    await act(async () => getOpenDialog().onDismiss());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('new props do not reopen the dialog', () => {
    render(<AndroidPicker {...props} />);

    screen.rerender(<AndroidPicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the open dialog', () => {
    render(<AndroidPicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<IosPicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType('NativePicker'),
      'valueChange',
      {},
      YESTERDAY,
    );
  });

  async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => jest.runOnlyPendingTimersAsync());
  }

  test('the confirm button confirms the selected value', async () => {
    await pressButton('Done');

    expect(props.onConfirm.mock.calls).toEqual([[YESTERDAY]]);
  });

  test('the cancel button discards the selected value', async () => {
    await pressButton('Cancel');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
