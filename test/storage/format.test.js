import { createHash } from 'node:crypto';
import { selectIncidents } from '../../src/redux/selectors/incidentSelectors';
import { selectFilteredScans } from '../../src/redux/selectors/scanSelectors';
import {
  createDevices,
  EMPTY_FILTER,
  launchStore,
} from '../redux/store-harness';
import expected from '../fixtures/format-1-contents.json';
import format1 from '../fixtures/format-1.json';

// The sample stands for data on users' phones: never regenerate it.
describe('the sample of format 1', () => {
  let app;

  beforeEach(async () => {
    const devices = createDevices(format1);
    devices.secrets.hashSha256 = async text =>
      createHash('sha256').update(text).digest('hex');
    app = await launchStore(devices);
  });

  test('loads in full', () => {
    const { settings, entitlement, pin } = app.getState();

    expect({
      settings,
      entitlement,
      pin,
      scans: app.select(selectFilteredScans, EMPTY_FILTER),
      incidents: app.select(selectIncidents),
    }).toEqual(expected);
    expect(app.getStatus().hasLoadFailed).toBe(false);
  });

  test('is not changed by a launch', async () => {
    await jest.runAllTimersAsync();

    expect(app.devices.storage.dumpContents()).toEqual(format1.stores);
  });

  test('has document hashes that new scans reproduce', async () => {
    const hash = await app.dispatch(
      (_dispatch, _getState, { hashDocumentNumber }) =>
        hashDocumentNumber('CA', 'D1234567'),
    );

    expect(hash).toBe(expected.scans[2].docNumberHash);
  });
});
