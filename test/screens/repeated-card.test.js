import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPayload } from '../support/documents';
import { selectOption, submitIncidentForm } from '../support/record-screens';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  relaunchApp,
  setAppState,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

const HOUR_MS = 3600000;
const payload = createPayload('of-age');

let devices;

beforeEach(async () => {
  devices = await launchToScan();
  await showBarcode(devices, payload);
});

async function showAgainAfter(delayMs) {
  devices.clock.advanceTime(delayMs);
  await showBarcode(devices, payload);
}

describe('duplicate reads', () => {
  test('a card held in view is scanned once', async () => {
    await pressControl('Admit');
    for (let second = 0; second < 15; second += 1) {
      await advanceTimers(1000);
      await showBarcode(devices, payload);
    }
    expect(getVerdict()).toBeNull();
  });

  test('a duplicate is named in the prompt', async () => {
    await pressControl('Admit');
    await showAgainAfter(0);
    expect(screen.getByText(/^Already scanned/)).toBeOnTheScreen();
  });

  test('the window restarts after a slow decision', async () => {
    devices.clock.advanceTime(60000);
    await pressControl('Admit');
    await showAgainAfter(2000);
    expect(getVerdict()).toBeNull();
  });

  test('the window restarts on return to the foreground', async () => {
    await pressControl('Admit');
    await setAppState('background');
    devices.clock.advanceTime(60000);
    await setAppState('active');
    await showAgainAfter(0);
    expect(getVerdict()).toBeNull();
  });

  test('an expired window does not restart on return to the foreground', async () => {
    await pressControl('Admit');
    devices.clock.advanceTime(60000);
    await setAppState('background');
    await setAppState('active');
    await showAgainAfter(0);
    expect(getVerdict()).toBe('PASS');
  });

  test('a card out of view for over 3 seconds is scanned again', async () => {
    await pressControl('Admit');
    await showAgainAfter(3100);
    expect(getVerdict()).toBe('PASS');
  });

  test("later guests' scans do not extend an earlier card's window", async () => {
    await pressControl('Admit');
    for (const documentNumber of ['A1', 'A2', 'A3', 'A4']) {
      devices.clock.advanceTime(1000);
      await showBarcode(devices, createPayload('of-age', { documentNumber }));
      await pressControl('Admit');
    }
    await showAgainAfter(0);
    expect(getVerdict()).toBe('PASS');
  });

  test('Rescan reads a flagged card again immediately', async () => {
    await pressControl('Admit');
    await showBarcode(devices, createPayload('damaged'));
    await pressControl('Rescan this ID');
    await showBarcode(devices, createPayload('damaged'));
    expect(getVerdict()).toBe('REVIEW');
  });
});

describe('repeat notice', () => {
  test('gives the earlier time and decision', async () => {
    await pressControl('Deny');
    await showAgainAfter(HOUR_MS);
    expect(screen.getByText('10:00 PM · Denied')).toBeOnTheScreen();
  });

  test('appears after a relaunch', async () => {
    await pressControl('Admit');
    await relaunchApp(devices);
    await showAgainAfter(HOUR_MS);
    expect(screen.getByText('Same ID seen earlier')).toBeOnTheScreen();
  });

  test('is absent after 12 hours', async () => {
    await pressControl('Admit');
    await showAgainAfter(13 * HOUR_MS);
    expect(getVerdict()).toBe('PASS');
    expect(screen.queryByText('Same ID seen earlier')).toBeNull();
  });

  test('is absent for the same number from another issuer', async () => {
    await pressControl('Admit');
    await showBarcode(devices, createPayload('of-age', { jurisdiction: 'ON' }));
    expect(getVerdict()).toBe('PASS');
    expect(screen.queryByText('Same ID seen earlier')).toBeNull();
  });
});

describe('with a linked incident', () => {
  beforeEach(async () => {
    await pressControl('Log incident');
    await selectOption('Category', 'Altercation');
    await submitIncidentForm();
    await pressControl('Deny');
  });

  test.each([
    [1, 'PASS. Age 34. Same ID seen earlier. Incident linked to this ID'],
    [13, 'PASS. Age 34. Incident linked to this ID'],
  ])('a scan %i hours later announces %j', async (hourCount, expectedText) => {
    await showAgainAfter(hourCount * HOUR_MS);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expectedText,
    );
  });
});
