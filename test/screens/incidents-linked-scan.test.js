import { screen } from '@testing-library/react-native';
import {
  createIncident,
  createScan,
  enterText,
  launchToScreen,
  loadStoredIncidents,
  resumeAfterDays,
  selectOption,
  storeRecords,
  toIsoTime,
  submitIncidentForm,
} from '../support/record-screens';
import { launchApp, pressControl } from '../support/render-app';

// Expires within a day under the default retention.
const OLD_SCAN = createScan('LEE', {
  scannedAt: toIsoTime('2026-12-09T12:00'),
});
const NEW_SCAN = createScan('MUÑOZ');
const RECORDS = {
  scans: [OLD_SCAN, NEW_SCAN],
  incidents: [createIncident('Argued', { scanId: OLD_SCAN.id })],
};

describe('a stored incident', () => {
  let devices;

  beforeEach(async () => {
    devices = await launchToScreen('Incidents', RECORDS);
    await pressControl('Argued');
  });

  test('can be linked to a scan that is found by name', async () => {
    await pressControl('Change');
    await enterText('Search by last name', 'munoz');
    expect(screen.getByText('1 of 2 scans')).toBeVisible();
    await pressControl('SAM MUÑOZ');
    await submitIncidentForm();
    expect(screen.getByText('Linked to SAM MUÑOZ')).toBeVisible();
  });

  test('can be unlinked', async () => {
    await pressControl('Remove link');
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([
      { scanId: null },
    ]);
  });

  test('offers to choose a scan once the link is removed', async () => {
    await pressControl('Remove link');
    expect(screen.getByRole('button', { name: 'Choose a scan' })).toBeVisible();
  });

  test('keeps its typed text while the scan is opened', async () => {
    await enterText('Notes', 'Unsaved');
    await pressControl('SAM LEE');
    expect(screen.getByText('Scan details')).toBeVisible();
    await pressControl('Back');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  test('saves its typed text without a link after the scan is deleted', async () => {
    await enterText('Notes', 'Unsaved');
    await pressControl('SAM LEE');
    await pressControl('Delete scan');
    await pressControl('Delete');
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([
      { notes: 'Unsaved', scanId: null },
    ]);
  });

  test('still asks before discarding text after the scan is purged', async () => {
    await enterText('Notes', 'Unsaved');
    await resumeAfterDays(devices, 1);
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows an edit that was saved in a second form', async () => {
    await pressControl('SAM LEE');
    await pressControl('Argued');
    await enterText('Notes', 'Edited');
    await submitIncidentForm();
    await pressControl('Back');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Edited');
  });
});

describe('a new incident whose scan is purged', () => {
  let devices;

  beforeEach(async () => {
    devices = await launchToScreen('History', { scans: [OLD_SCAN] });
    await pressControl('SAM LEE');
    await pressControl('Log incident');
    await selectOption('Category', 'Other');
    await enterText('Notes', 'Unsaved');
    await resumeAfterDays(devices, 1);
  });

  test('reports the missing scan', () => {
    expect(
      screen.getByText('The linked scan is no longer available.'),
    ).toBeVisible();
  });

  test('is saved without a link', async () => {
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([
      { notes: 'Unsaved', scanId: null },
    ]);
  });
});

test('an edit keeps the link to a scan that failed to load', async () => {
  const devices = await storeRecords(RECORDS);
  const { storage } = devices;
  const scanDay = OLD_SCAN.scannedAt.slice(0, 10);
  storage.faults.unreadableStoreIds = Object.keys(
    storage.dumpContents(),
  ).filter(storeId => storeId.includes(scanDay));
  await launchApp(devices);
  await pressControl('Incidents');
  await pressControl('Argued');
  expect(
    screen.getByText('The linked scan is no longer available.'),
  ).toBeVisible();
  await enterText('Notes', 'Edited');
  await submitIncidentForm();
  storage.faults.unreadableStoreIds = [];
  expect(await loadStoredIncidents(devices)).toMatchObject([
    { notes: 'Edited', scanId: OLD_SCAN.id },
  ]);
});
