import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useRecordMaintenance } from '../../src/hooks/records/useRecordMaintenance';
import { addScan } from '../../src/redux/reducers/scansReducer';
import {
  createScan,
  createUsedDevices,
  DAY_MS,
  HOUR_MS,
  launchStore,
} from './store-harness';

const ALMOST_EXPIRED_SCAN = createScan('old', 30 * DAY_MS - 1);

async function mountMaintenance(...savedActions) {
  const app = await launchStore(await createUsedDevices(...savedActions));
  renderHook(useRecordMaintenance, {
    wrapper: ({ children }) => <Provider store={app}>{children}</Provider>,
  });
  return app;
}

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => listener(appState));
}

test('purges hourly', async () => {
  const app = await mountMaintenance(addScan(ALMOST_EXPIRED_SCAN));

  await advanceTimers(HOUR_MS - 1);
  expect(app.getScanIds()).toEqual(['old']);
  await advanceTimers(1);
  expect(app.getScanIds()).toEqual([]);
});

test('purges on return to the foreground', async () => {
  const app = await mountMaintenance(addScan(ALMOST_EXPIRED_SCAN));
  app.devices.clock.advanceTime(HOUR_MS);

  await changeAppState('active');

  expect(app.getScanIds()).toEqual([]);
});

test('saves at once on leaving the foreground', async () => {
  const app = await mountMaintenance();
  app.dispatch(addScan(createScan('last-guest')));

  await changeAppState('background');

  expect(app.devices.storage.dumpFileText()).toContain('last-guest');
});

test('retries on a full disk until the scan is saved', async () => {
  const app = await mountMaintenance();
  const { storage } = app.devices;
  storage.faults.isDiskFull = true;
  await act(() => app.saveActions(addScan(createScan('last-guest'))));
  await advanceTimers(60_000);
  expect(app.getStatus().hasSaveFailed).toBe(true);

  storage.faults.isDiskFull = false;
  await advanceTimers(3000);

  expect(app.getStatus().hasSaveFailed).toBe(false);
  expect(storage.dumpFileText()).toContain('last-guest');
});
