import { saveIncident } from '../../src/redux/reducers/incidentsReducer';
import { addScan, deleteScan } from '../../src/redux/reducers/scansReducer';
import {
  selectIncidentById,
  selectIncidents,
  selectIncidentsByScanId,
} from '../../src/redux/selectors/incidentSelectors';
import {
  createIncident,
  createScan,
  DAY_MS,
  getTimeAgo,
  HOUR_MS,
  launchStore,
} from './store-harness';

const SCAN = createScan('guest');
const LINKED_INCIDENT = createIncident('linked', 0, { scanId: SCAN.id });

test('incidents are listed by occurredAt, newest first', async () => {
  const app = await launchStore();
  app.dispatch(
    saveIncident(
      createIncident('backdated', 0, { occurredAt: getTimeAgo(DAY_MS) }),
    ),
  );
  app.dispatch(saveIncident(createIncident('recent', HOUR_MS)));

  expect(app.getIncidentIds()).toEqual(['recent', 'backdated']);
});

test('saving an existing id updates all but createdAt', async () => {
  const app = await launchStore();
  const editedIncident = createIncident('same', 0, { notes: 'Edited' });
  app.dispatch(saveIncident(createIncident('same', DAY_MS)));
  app.dispatch(saveIncident(editedIncident));

  expect(app.select(selectIncidents)).toEqual([
    { ...editedIncident, createdAt: getTimeAgo(DAY_MS) },
  ]);
});

test('selectIncidentsByScanId returns only the linked incidents', async () => {
  const app = await launchStore();
  await app.saveActions(
    addScan(SCAN),
    saveIncident(LINKED_INCIDENT),
    saveIncident(createIncident('unlinked')),
  );

  expect(app.select(selectIncidentsByScanId, SCAN.id)).toEqual([
    LINKED_INCIDENT,
  ]);
});

test('deleting a scan keeps its incident and clears the link', async () => {
  const app = await launchStore();
  await app.saveActions(
    addScan(SCAN),
    saveIncident(LINKED_INCIDENT),
    deleteScan(SCAN),
  );

  expect(app.select(selectIncidentById, 'linked')).toEqual({
    ...LINKED_INCIDENT,
    scanId: null,
  });
});

test('an incident saved after its scan was deleted has no link', async () => {
  const app = await launchStore();
  await app.saveActions(
    addScan(SCAN),
    deleteScan(SCAN),
    saveIncident(LINKED_INCIDENT),
  );

  expect(app.select(selectIncidentById, 'linked').scanId).toBeNull();
});
