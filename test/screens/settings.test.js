import { fireEvent, screen } from '@testing-library/react-native';
import { enterNewPin, PIN, unlockSettings } from '../pin/pin-steps';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  relaunchApp,
  setAppState,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

const MIN_AGE = 'Minimum age';
const RETENTION = 'Days to keep records';

let devices;

beforeEach(async () => {
  devices = await launchToScan();
  await pressControl('Settings');
});

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

async function relaunchToSettings() {
  await relaunchApp(devices);
  await pressControl('Settings');
}

test.each([
  [MIN_AGE, '18', '18'],
  [MIN_AGE, ' 25 ', '25'],
  [RETENTION, '01', '1'],
  [RETENTION, '365', '365'],
])('%s saves "%s" as %s', async (label, text, expectedValue) => {
  await fillField(label, text);
  await pressControl('Save');
  await relaunchToSettings();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
});

test.each([
  [MIN_AGE, '17', '18 to 25'],
  [MIN_AGE, '26', '18 to 25'],
  [MIN_AGE, '', '18 to 25'],
  [RETENTION, '0', '1 to 365'],
  [RETENTION, '366', '1 to 365'],
  [RETENTION, '1.5', '1 to 365'],
])('%s rejects "%s" and names its range', async (label, text, range) => {
  await fillField(label, text);
  await pressControl('Save');
  expect(
    screen.getByText(`${label} must be a whole number from ${range}.`),
  ).toBeVisible();
});

test('a saved minimum age applies to the next scan', async () => {
  await fillField(MIN_AGE, '18');
  await pressControl('Save');
  await pressControl('Back');
  await showBarcode(devices, createPayload('underage'));
  expect(getVerdict()).toBe('PASS');
});

test('"Keep until deleted manually" is saved even if the hidden day count is invalid', async () => {
  await fillField(RETENTION, '');
  await pressControl('Keep until deleted manually', 'checkbox');
  await pressControl('Save');
  await relaunchToSettings();
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('Scan starts in the saved default mode', async () => {
  await pressControl('Deep', 'radio');
  await pressControl('Save');
  await relaunchApp(devices);
  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('saving another rule keeps the mode chosen on Scan', async () => {
  await pressControl('Back');
  await pressControl('Deep', 'radio');
  await pressControl('Settings');
  await fillField(MIN_AGE, '18');
  await pressControl('Save');
  await pressControl('Back');
  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('a new default mode replaces the mode chosen on Scan', async () => {
  await pressControl('Back');
  await pressControl('Deep', 'radio');
  await pressControl('Quick', 'radio');
  await pressControl('Settings');
  await pressControl('Deep', 'radio');
  await pressControl('Save');
  await pressControl('Back');
  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('the appearance is stored without pressing Save', async () => {
  await pressControl('Light', 'radio');
  await relaunchToSettings();
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('the button confirms a save', async () => {
  await fillField(MIN_AGE, '18');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('a save on a full disk is not confirmed', async () => {
  devices.storage.faults.isDiskFull = true;
  await fillField(MIN_AGE, '18');
  await pressControl('Save');
  expect(screen.getByText('Could not save')).toBeVisible();
  expect(screen.queryByText('Saved')).toBeNull();
});

test('shows the disclaimer', () => {
  expect(
    screen.getByText(/cannot detect physical security features/),
  ).toBeVisible();
});

describe('an unsaved edit', () => {
  beforeEach(() => fillField(MIN_AGE, '19'));

  test('is kept by "Keep editing"', async () => {
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText(MIN_AGE)).toHaveDisplayValue('19');
  });

  test('is dropped by "Discard"', async () => {
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Settings');
    expect(screen.getByLabelText(MIN_AGE)).toHaveDisplayValue('21');
  });

  test('can be saved after Settings has locked in the background', async () => {
    await pressControl('Set PIN');
    await enterNewPin(PIN);
    await setAppState('background');
    await setAppState('active');
    await unlockSettings();
    expect(screen.getByLabelText(MIN_AGE)).toHaveDisplayValue('19');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByText(/^19\+ if born/)).toBeVisible();
  });
});
