import { screen } from '@testing-library/react-native';
import { createPassportText } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  showText,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

let devices;

beforeEach(async () => {
  devices = await launchToScan();
  await pressControl('Passport', 'radio');
});

async function showPassport(variant, overrides) {
  for (let frameCount = 0; frameCount < 4; frameCount += 1) {
    await showText(devices, createPassportText(variant, overrides));
  }
}

test('Passport replaces the Quick/Deep toggle with an explanation', () => {
  expect(screen.queryByRole('radio', { name: 'Deep' })).toBeNull();
  expect(screen.getByText('Deep Scan is for licenses only')).toBeOnTheScreen();
});

test('a genuine passport gives PASS', async () => {
  await showPassport('genuine');
  expect(getVerdict()).toBe('PASS');
});

test('an altered check digit gives FAIL', async () => {
  await showPassport('altered-check-digit');
  expect(getVerdict()).toBe('FAIL');
});

test('recognition does not run behind an undecided result', async () => {
  await showPassport('genuine');
  expect(devices.camera.viewfinder.target).toEqual({ kind: 'none' });
});

test('a passport left in view is scanned once', async () => {
  await showPassport('genuine');
  await pressControl('Admit');
  await advanceTimers(5000);
  await showPassport('genuine');
  expect(getVerdict()).toBeNull();
});

test('the next passport is read after a duplicate, with no tap', async () => {
  await showPassport('genuine');
  await pressControl('Admit');
  await showPassport('genuine');
  await showPassport('genuine', {
    documentNumber: '123456789',
    dob: '2009-05-05',
  });
  expect(getVerdict()).toBe('FAIL');
});

test('8 seconds without a reading offers a retry', async () => {
  await advanceTimers(8000);
  await pressControl('Try again');
  await showPassport('genuine');
  expect(getVerdict()).toBe('PASS');
});

describe('when the trial ends during a capture', () => {
  beforeEach(async () => {
    devices.clock.advanceTime(8 * 24 * 3600000);
    await advanceTimers(2000);
    await showPassport('genuine');
  });

  test('that scan finishes', () => {
    expect(getVerdict()).toBe('PASS');
  });

  test('no further scan starts', async () => {
    await pressControl('Admit');
    expect(devices.camera.viewfinder).toBeNull();
  });
});
