import {
  deleteIncident,
  saveIncident,
} from '../../src/redux/reducers/incidentsReducer';
import { addScan, deleteScan } from '../../src/redux/reducers/scansReducer';
import { selectRepeatNotice } from '../../src/redux/selectors/scanSelectors';
import {
  createIncident,
  createScan,
  createUsedDevices,
  DAY_MS,
  HOUR_MS,
  launchStore,
} from './store-harness';

function createVisit(id, ageMs, decision = null) {
  return createScan(id, ageMs, { docNumberHash: 'same', decision });
}

const CURRENT_SCAN = createVisit('current', 0);
const OLD_SCAN = createVisit('old', 20 * DAY_MS);
const OLD_INCIDENT = createIncident('ejection', DAY_MS, { scanId: 'old' });

async function getNoticeAfter(...actions) {
  const app = await launchStore();
  await app.saveActions(addScan(CURRENT_SCAN), ...actions);
  return app.select(selectRepeatNotice, CURRENT_SCAN);
}

test.each([0, HOUR_MS, 12 * HOUR_MS])(
  'reports the same document %i ms earlier',
  async ageMs => {
    const previousScan = createVisit('previous', ageMs);

    expect(await getNoticeAfter(addScan(previousScan))).toEqual({
      previousScan,
      incidents: [],
    });
  },
);

test.each([
  ['over 12 hours earlier', createVisit('other', 12 * HOUR_MS + 1)],
  ['made later', createVisit('other', -1)],
  ['of another document', createScan('other', 1, { docNumberHash: 'other' })],
])('ignores a scan %s', async (_description, scan) => {
  expect(await getNoticeAfter(addScan(scan))).toBeNull();
});

test('does not match two scans without a hash', async () => {
  const app = await launchStore();
  const scan = createScan('second');
  await app.saveActions(addScan(createScan('first', 1)), addScan(scan));

  expect(app.select(selectRepeatNotice, scan)).toBeNull();
});

test('prefers the latest scan with a decision', async () => {
  const notice = await getNoticeAfter(
    addScan(createVisit('denied', 3 * HOUR_MS, 'denied')),
    addScan(createVisit('admitted', 2 * HOUR_MS, 'admitted')),
    addScan(createVisit('undecided', HOUR_MS)),
  );

  expect(notice.previousScan.id).toBe('admitted');
});

test('reports an incident of an earlier night after a relaunch', async () => {
  const app = await launchStore(
    await createUsedDevices(addScan(OLD_SCAN), saveIncident(OLD_INCIDENT)),
  );

  expect(app.select(selectRepeatNotice, CURRENT_SCAN)).toEqual({
    previousScan: null,
    incidents: [OLD_INCIDENT],
  });
});

test.each([
  ['is deleted', deleteIncident(OLD_INCIDENT.id)],
  ['is unlinked', saveIncident({ ...OLD_INCIDENT, scanId: null })],
  ['loses its scan', deleteScan(OLD_SCAN)],
  [
    'is linked to this scan',
    saveIncident({ ...OLD_INCIDENT, scanId: CURRENT_SCAN.id }),
  ],
])('ignores an incident that %s', async (_description, action) => {
  expect(
    await getNoticeAfter(addScan(OLD_SCAN), saveIncident(OLD_INCIDENT), action),
  ).toBeNull();
});
