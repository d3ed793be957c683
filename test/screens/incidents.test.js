import { screen } from '@testing-library/react-native';
import {
  createIncident,
  enterText,
  launchToScreen,
  loadStoredIncidents,
  selectOption,
  toIsoTime,
  submitIncidentForm,
} from '../support/record-screens';
import { pressControl } from '../support/render-app';

const PIN = '4821';
const EJECTION = createIncident('Note: older', {
  occurredAt: toIsoTime('2027-01-05T23:00'),
});
const FAKE_ID = createIncident('Note: newer', { category: 'fake_id' });

function launchToIncidents(records = {}) {
  return launchToScreen('Incidents', {
    incidents: [EJECTION, FAKE_ID],
    ...records,
  });
}

function getListedNotes() {
  return screen.queryAllByText(/^Note: /).map(note => note.props.children);
}

async function confirmDeletion(incident) {
  await pressControl(incident.notes);
  await pressControl('Delete incident');
  await pressControl('Delete');
}

test('an empty list says so', async () => {
  await launchToScreen('Incidents');
  expect(screen.getByText('No incidents yet.')).toBeVisible();
});

test('incidents are sorted newest first', async () => {
  await launchToIncidents();
  expect(getListedNotes()).toEqual([FAKE_ID.notes, EJECTION.notes]);
});

test('the category filter hides other categories', async () => {
  await launchToIncidents();
  await selectOption('Filter by category', 'Ejection');
  expect(getListedNotes()).toEqual([EJECTION.notes]);
});

test('a category without incidents has its own message', async () => {
  await launchToIncidents();
  await selectOption('Filter by category', 'Other');
  expect(screen.getByText('No incidents match.')).toBeVisible();
});

test('an added incident is listed despite an earlier filter', async () => {
  await launchToIncidents();
  await selectOption('Filter by category', 'Ejection');
  await pressControl('Add incident');
  await selectOption('Category', 'Altercation');
  await enterText('Notes', 'Note: added');
  await submitIncidentForm();
  expect(getListedNotes()).toContain('Note: added');
});

test('an edit changes only the edited field and updatedAt', async () => {
  const devices = await launchToIncidents({ incidents: [EJECTION] });
  await pressControl(EJECTION.notes);
  await enterText('Notes', 'Note: edited');
  await submitIncidentForm();
  expect(await loadStoredIncidents(devices)).toEqual([
    {
      ...EJECTION,
      notes: 'Note: edited',
      updatedAt: expect.not.stringContaining(EJECTION.updatedAt),
    },
  ]);
});

test('a deleted incident leaves the list', async () => {
  await launchToIncidents();
  await confirmDeletion(FAKE_ID);
  expect(getListedNotes()).toEqual([EJECTION.notes]);
});

test('deleting an edited incident does not ask about the edit', async () => {
  await launchToIncidents();
  await pressControl(FAKE_ID.notes);
  await enterText('Notes', 'Note: edited');
  await pressControl('Delete incident');
  await pressControl('Delete');
  expect(getListedNotes()).toEqual([EJECTION.notes]);
});

test.each([
  ['an incorrect PIN keeps the incident', '0000', [FAKE_ID, EJECTION]],
  ['the correct PIN deletes the incident', PIN, [EJECTION]],
])('%s', async (_name, enteredPin, expectedIncidents) => {
  const devices = await launchToIncidents({ pin: PIN });
  await confirmDeletion(FAKE_ID);
  await enterText('Manager PIN', enteredPin);
  await pressControl('Delete');
  expect(await loadStoredIncidents(devices)).toEqual(expectedIncidents);
});
