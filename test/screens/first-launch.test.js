import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  launchToScan,
  launchToVenueRules,
  pressControl,
  relaunchApp,
} from '../support/render-app';

test('Continue is disabled until "I understand" is ticked', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await pressControl('I understand', 'checkbox');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('the defaults are age 21 and 30 days', async () => {
  await launchToVenueRules();
  expect(screen.getByLabelText('Minimum age')).toHaveDisplayValue('21');
  expect(screen.getByLabelText('Days to keep records')).toHaveDisplayValue(
    '30',
  );
});

test.each([' 18 ', '018', '１８'])(
  'minimum age %j is read as 18',
  async text => {
    await launchToVenueRules();
    fireEvent.changeText(screen.getByLabelText('Minimum age'), text);
    await pressControl('Start scanning');
    expect(screen.getByText('18+ if born on or before')).toBeOnTheScreen();
  },
);

test.each(['17', '26', '', '20.5', '2e1'])(
  'minimum age %j is refused with the range',
  async text => {
    await launchToVenueRules();
    fireEvent.changeText(screen.getByLabelText('Minimum age'), text);
    await pressControl('Start scanning');
    expect(
      screen.getByText('Minimum age must be a whole number from 18 to 25.'),
    ).toBeOnTheScreen();
  },
);

test('"Keep until deleted manually" ignores an invalid day count', async () => {
  await launchToVenueRules();
  fireEvent.changeText(screen.getByLabelText('Days to keep records'), '0');
  await pressControl('Keep until deleted manually', 'checkbox');
  await pressControl('Start scanning');
  expect(screen.getByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
});

test('a relaunch opens Scan', async () => {
  await relaunchApp(await launchToScan());
  expect(screen.getByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
});
