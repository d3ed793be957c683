import { act, screen } from '@testing-library/react-native';
import { createFrontText, createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  showBarcode,
  showText,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

const DAY_MS = 86400000;
const genuineFront = createFrontText('of-age');
const alteredFront = createFrontText('of-age', { lastName: 'SAMPLBUCK' });

let devices;

beforeEach(async () => {
  devices = await launchToScan();
  await pressControl('Deep', 'radio');
  await showBarcode(devices, createPayload('of-age'));
});

async function openScanDetail() {
  await pressControl('Scan next');
  await pressControl('History');
  await pressControl(/SAMPLETON/);
}

test('a matching front gives PASS', async () => {
  await showText(devices, genuineFront);
  expect(getVerdict()).toBe('PASS');
});

test('a mismatch gives REVIEW only once two frames agree', async () => {
  await showText(devices, alteredFront);
  expect(getVerdict()).toBeNull();
  await showText(devices, alteredFront);
  expect(getVerdict()).toBe('REVIEW');
});

test('a compared front is recorded as deep', async () => {
  await showText(devices, genuineFront);
  await openScanDetail();
  expect(screen.getByText(/^Deep/)).toBeOnTheScreen();
});

test('a skipped front is recorded as quick', async () => {
  await pressControl('Skip to quick result');
  await openScanDetail();
  expect(screen.getByText(/^Quick/)).toBeOnTheScreen();
});

test('recognition stops after 8 seconds without a reading', async () => {
  await advanceTimers(8000);
  expect(devices.camera.viewfinder.target).toEqual({ kind: 'none' });
});

test('"Try again" starts a new capture', async () => {
  await advanceTimers(8000);
  await pressControl('Try again');
  await showText(devices, genuineFront);
  expect(getVerdict()).toBe('PASS');
});

test("late text from one guest's capture is not judged as the next guest's", async () => {
  const { captureId } = devices.camera.viewfinder.target;
  await showText(devices, genuineFront);
  await pressControl('Admit');
  await showBarcode(devices, createPayload('birthday-today'));
  act(() => {
    devices.camera.viewfinder.onText(genuineFront, captureId);
    devices.camera.viewfinder.onText(genuineFront, captureId);
  });
  await showText(devices, createFrontText('birthday-today'));
  expect(getVerdict()).toBe('PASS');
});

test('a trial that ends during the capture lets the scan finish', async () => {
  devices.clock.advanceTime(8 * DAY_MS);
  await advanceTimers(2000);
  await showText(devices, genuineFront);
  expect(getVerdict()).toBe('PASS');
});
