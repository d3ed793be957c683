import { fireEvent, screen } from '@testing-library/react-native';
import {
  createIncident,
  createScan,
  enterText,
  launchToScreen,
  loadStoredIncidents,
  resumeAfterDays,
  selectOption,
  submitIncidentForm,
} from '../support/record-screens';
import { pressControl, relaunchApp } from '../support/render-app';

const PIN = '4821';
const SCAN = createScan('LEE', {
  mode: 'deep',
  issuer: 'OH',
  dob: '2006-03-03',
  expiry: '2030-03-03',
  ageAtScan: 20,
  flags: [
    { code: 'UNDERAGE', detail: '20 years old, turns 21 on Mar 3, 2027' },
  ],
  verdict: 'fail',
});

async function launchToDetail(records = {}) {
  const devices = await launchToScreen('History', {
    scans: [SCAN],
    ...records,
  });
  await pressControl('SAM LEE');
  return devices;
}

async function confirmDeletion() {
  await pressControl('Delete scan');
  await pressControl('Delete');
}

test('shows the whole record', async () => {
  await launchToDetail();
  expect(screen.getByTestId('verdict-banner')).toHaveTextContent(
    /Jan 7, 2027, 10:00 PM.*FAIL.*20.*years/,
  );
  for (const text of [
    SCAN.flags[0].detail,
    'Mar 3, 2006',
    'Mar 3, 2030',
    'OH',
    'Admitted (override)',
    'License',
    'Deep',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('lists only the incidents that are linked to the scan', async () => {
  await launchToDetail({
    incidents: [
      createIncident('Argued', { scanId: SCAN.id }),
      createIncident('Unrelated'),
    ],
  });
  expect(screen.getByTestId('incident-row')).toHaveTextContent(/Argued/);
});

test('"Log incident" adds a linked incident', async () => {
  await launchToDetail();
  await pressControl('Log incident');
  await selectOption('Category', 'Fake ID attempt');
  await submitIncidentForm();
  expect(screen.getByTestId('incident-row')).toHaveTextContent(
    /Fake ID attempt/,
  );
});

test('a purge while the screen is open replaces the record with a message', async () => {
  const devices = await launchToDetail();
  await resumeAfterDays(devices, 31);
  expect(screen.getByText('This scan was deleted')).toBeVisible();
  expect(screen.queryByText('SAM LEE')).toBeNull();
});

describe('deletion', () => {
  test('persists across a relaunch', async () => {
    const devices = await launchToDetail();
    await confirmDeletion();
    await relaunchApp(devices);
    await pressControl('History');
    expect(screen.getByText('No scans yet.')).toBeVisible();
  });

  test('a double tap goes back one screen', async () => {
    await launchToDetail();
    await pressControl('Delete scan');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await pressControl('Delete');
    expect(screen.getByText('No scans yet.')).toBeVisible();
  });

  test('"Cancel" keeps the scan', async () => {
    await launchToDetail();
    await pressControl('Delete scan');
    await pressControl('Cancel');
    await pressControl('Back');
    expect(screen.getByText('1 scan')).toBeVisible();
  });

  test('keeps a linked incident and clears its link', async () => {
    const incident = createIncident('Argued', { scanId: SCAN.id });
    const devices = await launchToDetail({ incidents: [incident] });
    await confirmDeletion();
    expect(await loadStoredIncidents(devices)).toEqual([
      { ...incident, scanId: null },
    ]);
  });

  test.each([
    ['an incorrect PIN keeps the scan', '0000', 'SAM LEE'],
    ['the correct PIN deletes the scan', PIN, 'No scans yet.'],
  ])('%s', async (_name, enteredPin, expectedText) => {
    await launchToDetail({ pin: PIN });
    await confirmDeletion();
    await enterText('Manager PIN', enteredPin);
    await pressControl('Delete');
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
