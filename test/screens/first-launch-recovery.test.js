import { screen } from '@testing-library/react-native';
import { PIN } from '../pin/pin-steps';
import {
  createScan,
  enterText,
  storeRecords,
  toIsoTime,
} from '../support/record-screens';
import {
  createTestDevices,
  launchApp,
  launchToVenueRules,
  pressControl,
  relaunchApp,
} from '../support/render-app';

const OLD_SCAN = createScan('OLD', {
  scannedAt: toIsoTime('2026-12-28T22:00'),
});

async function launchWithUnreadableSettings({ pin } = {}) {
  const devices = await storeRecords({ scans: [OLD_SCAN], pin });
  const storageKey = await devices.secrets.getSecret('storage-key');
  devices.storage.openStore('main', storageKey).setValue('settings', '{');
  await launchToVenueRules(devices);
  return devices;
}

describe('with unreadable settings and a PIN', () => {
  let devices;

  beforeEach(async () => {
    devices = await launchWithUnreadableSettings({ pin: PIN });
  });

  test('retention cannot be edited', () => {
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByLabelText('Days to keep records')).toBeNull();
  });

  test('scanning starts with the entered minimum age', async () => {
    await enterText('Minimum age', '25');
    await pressControl('Start scanning');
    expect(screen.getByText('25+ if born on or before')).toBeOnTheScreen();
  });

  test('records outlive the default retention', async () => {
    await pressControl('Start scanning');
    devices.clock.setTime(Date.parse('2027-06-01'));
    await relaunchApp(devices);
    await pressControl('History');
    expect(screen.getByText('SAM OLD')).toBeOnTheScreen();
  });
});

describe('with unreadable settings and a retention that expires a scan', () => {
  let devices;

  beforeEach(async () => {
    devices = await launchWithUnreadableSettings();
    await pressControl('Keep until deleted manually', 'checkbox');
    await enterText('Days to keep records', '7');
    await pressControl('Start scanning');
  });

  test('the confirmation counts the expired records', () => {
    expect(screen.getByText(/^1 scan and 0 incidents /)).toBeOnTheScreen();
  });

  test('confirming deletes the scan', async () => {
    await pressControl('Save and delete');
    await pressControl('History');
    expect(screen.getByText('No scans yet.')).toBeOnTheScreen();
  });

  test('cancelling keeps the scan across a relaunch', async () => {
    await pressControl('Cancel');
    await relaunchApp(devices);
    expect(devices.storage.dumpFileText()).toContain('scan:OLD');
  });
});

test('a fresh install on a full disk reports no unreadable data', async () => {
  const devices = createTestDevices();
  devices.storage.faults.isDiskFull = true;
  await launchApp(devices);
  expect(screen.getByText('Records are waiting to be saved')).toBeOnTheScreen();
  expect(screen.queryByText('Some saved data could not be opened')).toBeNull();
});
