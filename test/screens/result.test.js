import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

let devices;

beforeEach(async () => {
  devices = await launchToScan();
});

test.each([
  ['of-age', 'PASS'],
  ['birthday-today', 'PASS'],
  ['underage', 'FAIL'],
  ['expired', 'FAIL'],
  ['damaged', 'REVIEW'],
])('the %s specimen shows %s', async (specimenName, expectedVerdict) => {
  await showBarcode(devices, createPayload(specimenName));
  expect(getVerdict()).toBe(expectedVerdict);
});

test('a flag is shown with its reason', async () => {
  await showBarcode(devices, createPayload('underage'));
  expect(
    screen.getByText('20 years old, turns 21 on Jan 7, 2028'),
  ).toBeOnTheScreen();
});

test('the verdict vibrates once', async () => {
  await showBarcode(devices, createPayload('underage'));
  await showBarcode(devices, createPayload('underage'));
  expect(devices.feedback.signalVerdict.mock.calls).toEqual([['fail']]);
});

test('the verdict is announced to screen readers', async () => {
  await showBarcode(devices, createPayload('underage'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'FAIL. Age 20. Underage',
  );
});

test('an empty read is ignored', async () => {
  await showBarcode(devices, '');
  expect(getVerdict()).toBeNull();
});

test('another card does not replace an undecided result', async () => {
  await showBarcode(devices, createPayload('underage'));
  await advanceTimers(15000);
  await showBarcode(devices, createPayload('of-age'));
  expect(getVerdict()).toBe('FAIL');
});

test('of two cards in one frame, the first stays on screen', async () => {
  const { onBarcode } = devices.camera.viewfinder;
  await act(async () => {
    onBarcode(createPayload('underage'));
    onBarcode(createPayload('of-age'));
  });
  expect(getVerdict()).toBe('FAIL');
});

test('a card shown behind an undecided result is read after the decision', async () => {
  await showBarcode(devices, createPayload('underage'));
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Deny');
  await showBarcode(devices, createPayload('of-age'));
  expect(getVerdict()).toBe('PASS');
});

test('consecutive results have different scan numbers', async () => {
  await showBarcode(devices, createPayload('of-age'));
  expect(screen.getByText(/^Scan 1 /)).toBeOnTheScreen();
  await pressControl('Admit');
  await showBarcode(devices, createPayload('canadian'));
  expect(screen.getByText(/^Scan 2 /)).toBeOnTheScreen();
});

test('a double tap does not decide the next result', async () => {
  await showBarcode(devices, createPayload('of-age'));
  fireEvent.press(screen.getByRole('button', { name: 'Admit' }));
  await advanceTimers(100);
  await showBarcode(devices, createPayload('damaged'));
  await pressControl('Admit');
  expect(getVerdict()).toBe('REVIEW');
});

test('Admit on FAIL records an override after one confirmation', async () => {
  await showBarcode(devices, createPayload('expired'));
  await pressControl('Admit');
  await pressControl('Admit anyway');
  expect(screen.getByText('Admitted (override)')).toBeOnTheScreen();
});

test('cancelling the override leaves the result undecided', async () => {
  await showBarcode(devices, createPayload('expired'));
  await pressControl('Admit');
  await pressControl('Cancel');
  expect(getVerdict()).toBe('FAIL');
});

test('Undo allows another decision on the same record', async () => {
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Admit');
  await pressControl('Undo');
  await pressControl('Deny');
  await pressControl('Scan next');
  expect(screen.getByText('0 admitted · 1 denied')).toBeOnTheScreen();
});

test('Scan returns 10 seconds after a decision', async () => {
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Admit');
  await advanceTimers(9000);
  expect(screen.getByText('Back to Scan in 1 s')).toBeOnTheScreen();
  await advanceTimers(1000);
  expect(screen.getByText('1 admitted · 0 denied')).toBeOnTheScreen();
});

test('opening the incident form stops the countdown', async () => {
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Admit');
  await pressControl('Log incident');
  await advanceTimers(20000);
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Admitted' })).toBeOnTheScreen();
});

test('a full disk shows "Could not save" over the result', async () => {
  devices.storage.faults.isDiskFull = true;
  await showBarcode(devices, createPayload('of-age'));
  await advanceTimers();
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getVerdict()).toBe('PASS');
});
