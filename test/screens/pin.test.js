import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterNewPin,
  PIN,
  setPinInSettings,
  submitPin,
  unlockSettings,
  WRONG_PIN,
} from '../pin/pin-steps';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  relaunchApp,
  setAppState,
} from '../support/render-app';

let devices;

beforeEach(async () => {
  devices = await launchToScan();
});

function isSettingsUnlocked() {
  return screen.queryByLabelText('Minimum age') !== null;
}

async function reopenSettings() {
  await pressControl('Back');
  await pressControl('Settings');
}

async function failUnlock(attemptCount) {
  for (let count = 0; count < attemptCount; count += 1) {
    await unlockSettings(WRONG_PIN);
  }
}

describe('setting a PIN', () => {
  beforeEach(async () => {
    await pressControl('Settings');
    await pressControl('Set PIN');
  });

  test('warns that a forgotten PIN erases the records', () => {
    expect(
      screen.getByText(/reinstalling.*erases all records/),
    ).toBeOnTheScreen();
  });

  test.each(['0482', '04827', '048273'])('accepts %s', async pin => {
    await enterNewPin(pin);
    await reopenSettings();
    await unlockSettings(pin);
    expect(isSettingsUnlocked()).toBe(true);
  });

  test('rejects three digits', async () => {
    await submitPin('New PIN', '482', 'Next');
    expect(screen.getByText('A PIN has 4 to 6 digits.')).toBeOnTheScreen();
  });

  test('starts again if the entries differ', async () => {
    await enterNewPin(PIN, WRONG_PIN);
    expect(screen.getByText(/did not match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('');
    expect(devices.secrets.dumpContents()).not.toHaveProperty('pin-hash');
  });

  test('reports an unavailable keychain', async () => {
    devices.secrets.faults.isUnavailable = true;
    await enterNewPin(PIN);
    expect(
      screen.getByText(/secure storage is not responding/),
    ).toBeOnTheScreen();
  });

  test('leaves Settings unlocked', async () => {
    await enterNewPin(PIN);
    expect(screen.getByText(/^A PIN is set/)).toBeOnTheScreen();
  });
});

describe('with a PIN set', () => {
  beforeEach(() => setPinInSettings());

  test('Settings locks when it is left', async () => {
    await reopenSettings();
    expect(screen.getByText('Settings are locked')).toBeOnTheScreen();
    expect(isSettingsUnlocked()).toBe(false);
  });

  test('Settings locks when the app goes to the background', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(isSettingsUnlocked()).toBe(false);
  });

  test('Settings stays unlocked under a system sheet', async () => {
    await setAppState('inactive');
    await setAppState('active');
    expect(isSettingsUnlocked()).toBe(true);
  });

  test('a changed PIN unlocks Settings', async () => {
    await pressControl('Change PIN');
    await submitPin('Current PIN', PIN, 'Next');
    await enterNewPin('777777');
    await reopenSettings();
    await unlockSettings('777777');
    expect(isSettingsUnlocked()).toBe(true);
  });

  test('a change requires the current PIN', async () => {
    await pressControl('Change PIN');
    await submitPin('Current PIN', WRONG_PIN, 'Next');
    expect(screen.queryByLabelText('New PIN')).toBeNull();
  });

  test('an authorized change is cancelled when the app goes to the background', async () => {
    await pressControl('Change PIN');
    await submitPin('Current PIN', PIN, 'Next');
    await setAppState('background');
    await setAppState('active');
    expect(screen.queryByLabelText('New PIN')).toBeNull();
  });

  test('Settings opens without a PIN after its removal', async () => {
    await pressControl('Remove PIN');
    await submitPin('Current PIN', PIN, 'Remove');
    await relaunchApp(devices);
    await pressControl('Settings');
    expect(isSettingsUnlocked()).toBe(true);
  });
});

describe('unlocking Settings', () => {
  beforeEach(async () => {
    await setPinInSettings();
    await reopenSettings();
  });

  test('a wrong PIN clears the field and shows the tries left', async () => {
    await failUnlock(4);
    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Manager PIN')).toHaveDisplayValue('');
  });

  test.each([0, 200])(
    'a double submit counts once with a keychain latency of %i ms',
    async delayMs => {
      devices.secrets.faults.delayMs = delayMs;
      fireEvent.changeText(screen.getByLabelText('Manager PIN'), WRONG_PIN);
      fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
      await pressControl('Unlock');
      expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    },
  );

  test('five wrong entries replace the field with a countdown', async () => {
    await failUnlock(5);
    expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Manager PIN')).toBeNull();
  });

  test('the countdown continues across a relaunch', async () => {
    await failUnlock(5);
    const lockoutStartMs = devices.clock.getTime();
    await relaunchApp(devices);
    devices.clock.setTime(lockoutStartMs + 20000);
    await pressControl('Settings');
    expect(screen.getByText('Try again in 40 seconds.')).toBeOnTheScreen();
  });

  test('wrong entries are counted across a relaunch', async () => {
    await failUnlock(4);
    await relaunchApp(devices);
    await pressControl('Settings');
    await failUnlock(1);
    expect(screen.getByText('Too many wrong PINs')).toBeOnTheScreen();
  });

  test('the PIN works after the lockout', async () => {
    await failUnlock(5);
    await advanceTimers(61000);
    await unlockSettings();
    expect(isSettingsUnlocked()).toBe(true);
  });

  test('an unavailable keychain keeps it locked, with a message', async () => {
    devices.secrets.faults.isUnavailable = true;
    await unlockSettings();
    expect(
      screen.getByText(/secure storage is not responding/),
    ).toBeOnTheScreen();
    expect(isSettingsUnlocked()).toBe(false);
  });

  test('a check that completes in the background does not unlock it', async () => {
    devices.secrets.faults.delayMs = 2000;
    await unlockSettings();
    await setAppState('background');
    await advanceTimers(2000);
    await setAppState('active');
    expect(isSettingsUnlocked()).toBe(false);
  });

  test('the PIN works after a check that completed in the background', async () => {
    devices.secrets.faults.delayMs = 2000;
    await unlockSettings();
    await setAppState('background');
    await advanceTimers(2000);
    await setAppState('active');
    devices.secrets.faults.delayMs = 0;
    await unlockSettings();
    expect(isSettingsUnlocked()).toBe(true);
  });
});
