import { fireEvent, screen } from '@testing-library/react-native';
import { enterNewPin, PIN, submitPin, WRONG_PIN } from '../pin/pin-steps';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  relaunchApp,
  showBarcode,
} from '../support/render-app';

const DAY_MS = 24 * 60 * 60 * 1000;
const RETENTION = 'Days to keep records';

let devices;

async function recordScan(specimenName) {
  await showBarcode(devices, createPayload(specimenName));
  await pressControl('Deny');
  await pressControl('Scan next');
}

async function saveRetention(days) {
  fireEvent.changeText(screen.getByLabelText(RETENTION), days);
  await advanceTimers();
  await pressControl('Save');
}

function expectScanCount(text) {
  expect(
    screen.getByText(`${text} and 0 incidents are on this phone.`),
  ).toBeOnTheScreen();
}

// One scan is three days old, and one is from today.
beforeEach(async () => {
  devices = await launchToScan();
  await recordScan('underage');
  devices.clock.advanceTime(3 * DAY_MS);
  await recordScan('expired');
  await pressControl('Settings');
});

describe('a shorter retention', () => {
  test('says how many records will be deleted', async () => {
    await saveRetention('2');
    expect(
      screen.getByText(/^1 scan and 0 incidents are older/),
    ).toBeOnTheScreen();
  });

  test('deletes the older records once confirmed', async () => {
    await saveRetention('2');
    await pressControl('Save and delete');
    expectScanCount('1 scan');
  });

  test('is not saved if cancelled', async () => {
    await saveRetention('2');
    await pressControl('Cancel');
    await relaunchApp(devices);
    await pressControl('Settings');
    expect(screen.getByLabelText(RETENTION)).toHaveDisplayValue('30');
    expectScanCount('2 scans');
  });

  test('needs no confirmation if it deletes nothing', async () => {
    await saveRetention('4');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('includes a change from "Keep until deleted manually"', async () => {
    await pressControl('Keep until deleted manually', 'checkbox');
    await pressControl('Save');
    await pressControl('Keep until deleted manually', 'checkbox');
    await saveRetention('2');
    expect(screen.getByText('Delete older records?')).toBeOnTheScreen();
  });
});

describe('"Purge all now"', () => {
  test('deletes every record once confirmed', async () => {
    await pressControl('Purge all now');
    await pressControl('Purge records');
    expectScanCount('0 scans');
  });

  test('deletes nothing if cancelled', async () => {
    await pressControl('Purge all now');
    await pressControl('Cancel');
    expectScanCount('2 scans');
  });

  test('does not restart the trial', async () => {
    await pressControl('Purge all now');
    await pressControl('Purge records');
    await relaunchApp(devices);
    expect(screen.getByText('4 days left')).toBeOnTheScreen();
  });
});

describe('"Purge all now" with a PIN set', () => {
  beforeEach(async () => {
    await pressControl('Set PIN');
    await enterNewPin(PIN);
    await pressControl('Purge all now');
    await pressControl('Purge records');
  });

  test('deletes after the correct PIN', async () => {
    await submitPin('Manager PIN', PIN, 'Purge records');
    expectScanCount('0 scans');
  });

  test('deletes nothing after a wrong PIN', async () => {
    await submitPin('Manager PIN', WRONG_PIN, 'Purge records');
    expectScanCount('2 scans');
  });

  test('deletes nothing if cancelled while the PIN is being checked', async () => {
    devices.secrets.faults.delayMs = 2000;
    await submitPin('Manager PIN', PIN, 'Purge records');
    await pressControl('Cancel');
    await advanceTimers(2000);
    expectScanCount('2 scans');
  });
});
