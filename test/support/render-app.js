/** Renders the whole app on in-memory devices. Importing this enables fake timers. */
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { createFakeBilling } from '../../dev/fakes/fake-billing';
import { createMemorySecrets } from '../../dev/fakes/memory-secrets';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { createSettableClock } from '../../dev/fakes/settable-clock';
import { createFakeCamera } from './fake-camera';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** 7 January 2027, 22:00 local time. */
export const START_TIME_MS = new Date(2027, 0, 7, 22).getTime();

const FRAME_MS = 17;
// Longer than a press's animation frame and a throttled save.
const SETTLE_MS = 600;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export function createTestDevices(overrides = {}) {
  const clock = createSettableClock(START_TIME_MS);
  return {
    billing: createFakeBilling(clock),
    camera: createFakeCamera(),
    clock,
    feedback: { signalVerdict: jest.fn(), setKeepAwake: jest.fn() },
    network: createFakeNetwork(),
    secrets: createMemorySecrets(),
    storage: createMemoryStorage(),
    DateTimePicker: jest.fn(() => null),
    hideSplash: jest.fn(),
    ...overrides,
  };
}

export async function advanceTimers(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
}

export async function launchApp(devices = createTestDevices()) {
  render(<App devices={devices} />);
  await advanceTimers();
  return devices;
}

export async function relaunchApp(devices) {
  await advanceTimers();
  screen.unmount();
  // Clearing the timers also resets the fake system time.
  const systemTimeMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(systemTimeMs);
  await launchApp(devices);
}

export async function launchToVenueRules(devices = createTestDevices()) {
  await launchApp(devices);
  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');
}

/** Launches a fresh install and completes first launch with the default rules. */
export async function launchToScan(devices = createTestDevices()) {
  await launchToVenueRules(devices);
  await pressControl('Start scanning');
  return devices;
}

/** Delivers one decoded barcode, if the camera is reading barcodes. */
export async function showBarcode({ camera }, payload) {
  const { viewfinder } = camera;
  if (viewfinder?.isActive && viewfinder.target.kind === 'barcode') {
    await act(async () => viewfinder.onBarcode(payload));
    await advanceTimers(FRAME_MS);
  }
}

/** Delivers one frame's recognized text, if a text capture is running. */
export async function showText({ camera }, frameText) {
  const { viewfinder } = camera;
  if (viewfinder?.isActive && viewfinder.target.kind === 'text') {
    await act(async () =>
      viewfinder.onText(frameText, viewfinder.target.captureId),
    );
    await advanceTimers(FRAME_MS);
  }
}
