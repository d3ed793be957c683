import { screen } from '@testing-library/react-native';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

const CLOCK_WARNING = "Check this phone's date and time";

let devices;

beforeEach(async () => {
  devices = await launchToScan();
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Admit');
  await pressControl('Scan next');
});

async function setClock(januaryDay, hour) {
  devices.clock.setTime(new Date(2027, 0, januaryDay, hour).getTime());
  await advanceTimers(1000);
}

test("today's date and the latest passing birth date advance at midnight", async () => {
  await setClock(8, 0);
  expect(screen.getByText('Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Jan 8, 2006')).toBeOnTheScreen();
});

test('a scan after midnight is judged by the new date', async () => {
  await setClock(8, 0);
  await showBarcode(devices, createPayload('underage', { dob: '2006-01-08' }));
  expect(getVerdict()).toBe('PASS');
});

test("tonight's counts continue after midnight", async () => {
  await setClock(8, 5);
  expect(screen.getByText('1 admitted · 0 denied')).toBeOnTheScreen();
});

test("tonight's counts reset at 06:00", async () => {
  await setClock(8, 6);
  expect(screen.getByText('0 admitted · 0 denied')).toBeOnTheScreen();
});

test('the clock warning lasts while the clock is earlier than the newest scan', async () => {
  await setClock(6, 22);
  expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
  await setClock(7, 23);
  expect(screen.queryByText(CLOCK_WARNING)).toBeNull();
});

test('a result scanned under a clock set back carries the warning', async () => {
  await setClock(6, 22);
  await showBarcode(devices, createPayload('canadian'));
  expect(getVerdict()).toBe('PASS');
  expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
});
