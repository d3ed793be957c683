/** Fixtures and steps for tests of the History and Incidents screens. */
import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateHistory } from '../../dev/fakes/generate-history';
import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import { addScan } from '../../src/redux/reducers/scansReducer';
import { updateSettings } from '../../src/redux/reducers/settingsReducer';
import { selectIncidents } from '../../src/redux/selectors/incidentSelectors';
import { createStore } from '../../src/redux/store/createStore';
import { savePin } from '../../src/redux/thunks/pinThunks';
import {
  advanceTimers,
  createTestDevices,
  launchApp,
  pressControl,
  setAppState,
  START_TIME_MS,
} from './render-app';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = new Date(START_TIME_MS).toISOString();
const [GENERATED_SCAN] = generateHistory({
  scanCount: 1,
  endTimeMs: START_TIME_MS,
});

/** `localTime` has the format `YYYY-MM-DDTHH:mm`. */
export function toIsoTime(localTime) {
  return new Date(localTime).toISOString();
}

/** An admitted PASS of `SAM <lastName>`, whose id is `lastName`. */
export function createScan(lastName, overrides = {}) {
  return {
    ...GENERATED_SCAN,
    id: lastName,
    firstName: 'SAM',
    lastName,
    docType: 'dl',
    flags: [],
    verdict: 'pass',
    decision: 'admitted',
    ...overrides,
  };
}

/** An unlinked ejection, whose id is `notes`. */
export function createIncident(notes, overrides = {}) {
  return {
    id: notes,
    category: 'ejection',
    notes,
    scanId: null,
    occurredAt: START_TIME,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

async function loadStore(devices) {
  const { store } = createStore(devices);
  await advanceTimers();
  return store;
}

/** Returns devices whose storage holds the records and a completed first launch. */
export async function storeRecords({
  scans = [],
  incidents = [],
  settings = {},
  pin,
}) {
  const devices = createTestDevices();
  const { dispatch } = await loadStore(devices);
  dispatch(updateSettings({ disclaimerAcceptedAt: START_TIME, ...settings }));
  scans.forEach(scan => dispatch(addScan(scan)));
  incidents.forEach(incident => dispatch(saveIncident(incident)));
  if (pin) {
    await dispatch(savePin(pin));
  }
  await advanceTimers();
  return devices;
}

export async function launchToScreen(screenName, records = {}) {
  const devices = await launchApp(await storeRecords(records));
  await pressControl(screenName);
  return devices;
}

export async function loadStoredIncidents(devices) {
  await advanceTimers();
  const store = await loadStore(devices);
  return selectIncidents(store.getState());
}

/** Returns to the foreground `dayCount` days later, which runs the purge. */
export async function resumeAfterDays(devices, dayCount) {
  await setAppState('background');
  devices.clock.advanceTime(dayCount * DAY_MS);
  await setAppState('active');
  await advanceTimers();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function selectOption(label, optionLabel) {
  const field = screen.getByLabelText(new RegExp(`^${label}: `));
  // The dropdown opens only once it is measured, and jest performs no layout.
  MockNativeMethods.measureInWindow.mockImplementation(callback =>
    callback(16, 100, 288, 52),
  );
  fireEvent.press(field);
  fireEvent.press(screen.getByLabelText(optionLabel));
  await advanceTimers();
}

export async function pickDateTime(devices, label, localTime) {
  await pressControl(new RegExp(`^${label}: `));
  const [{ onConfirm }] = devices.DateTimePicker.mock.lastCall;
  await act(async () => onConfirm(new Date(localTime)));
}

/** Presses Save, and waits for the delay after which the form closes. */
export async function submitIncidentForm() {
  await pressControl('Save');
  await advanceTimers();
}
