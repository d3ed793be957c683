import { act, screen } from '@testing-library/react-native';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  launchToScan,
  pressControl,
  setAppState,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

let devices;

beforeEach(async () => {
  devices = await launchToScan();
});

/** Unlike `showBarcode`, this does not advance to the next animation frame. */
async function deliverBarcode(specimenName) {
  const { onBarcode } = devices.camera.viewfinder;
  await act(async () => onBarcode(createPayload(specimenName)));
}

test('the first frame after a read shows the verdict and the age', async () => {
  await deliverBarcode('underage');
  expect(getVerdict()).toBe('FAIL');
  expect(screen.getByTestId('verdict-age')).toHaveTextContent('20');
});

test('the decision buttons are mounted after the first frame', async () => {
  await deliverBarcode('underage');
  expect(screen.queryByTestId('decision-buttons')).toBeNull();
  await advanceTimers();
  expect(screen.getByTestId('decision-buttons')).toBeOnTheScreen();
});

test("the first frame never shows the previous guest's verdict", async () => {
  await showBarcode(devices, createPayload('of-age'));
  await pressControl('Admit');
  await deliverBarcode('underage');
  expect(getVerdict()).toBe('FAIL');
});

test('another card during the first frame does not replace the result', async () => {
  await deliverBarcode('underage');
  await deliverBarcode('of-age');
  await advanceTimers();
  expect(getVerdict()).toBe('FAIL');
});

test('the camera stops if the app goes to the background during the first frame', async () => {
  await deliverBarcode('underage');
  await setAppState('background');
  expect(devices.camera.viewfinder.isActive).toBe(false);
});
