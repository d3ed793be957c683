import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createIncident,
  enterText,
  launchToScreen,
  loadStoredIncidents,
  pickDateTime,
  resumeAfterDays,
  selectOption,
  toIsoTime,
  submitIncidentForm,
} from '../support/record-screens';
import { advanceTimers, pressControl } from '../support/render-app';

const DISCARD_TITLE = 'Discard your changes?';
const HOUR_MS = 60 * 60 * 1000;

async function launchToEmptyForm(records) {
  const devices = await launchToScreen('Incidents', records);
  await pressControl('Add incident');
  return devices;
}

async function launchToValidForm(records) {
  const devices = await launchToEmptyForm(records);
  await selectOption('Category', 'Other');
  return devices;
}

async function launchToEditForm(overrides) {
  const devices = await launchToScreen('Incidents', {
    incidents: [createIncident('Argued', overrides)],
  });
  await pressControl('Argued');
  return devices;
}

describe('saving', () => {
  test('requires a category', async () => {
    const devices = await launchToEmptyForm();
    await submitIncidentForm();
    expect(screen.getByText('A category is required.')).toBeVisible();
    expect(await loadStoredIncidents(devices)).toEqual([]);
  });

  test('defaults to the current time, no notes and no link', async () => {
    await launchToValidForm();
    await submitIncidentForm();
    expect(screen.getByTestId('incident-row')).toHaveTextContent(
      ['10:00 PM', 'Jan 7, 2027', 'Other'].join(''),
    );
  });

  test.each([0, 250])(
    'two taps %d ms apart make one incident',
    async intervalMs => {
      await launchToValidForm();
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
      await advanceTimers(intervalMs);
      await submitIncidentForm();
      expect(screen.getAllByTestId('incident-row')).toHaveLength(1);
    },
  );

  test('a full disk is reported, and the incident stays listed', async () => {
    const devices = await launchToValidForm();
    devices.storage.faults.isDiskFull = true;
    await submitIncidentForm();
    expect(screen.getByText('Could not save')).toBeVisible();
    expect(screen.getByTestId('incident-row')).toBeVisible();
  });
});

describe('notes', () => {
  test('the counter counts an emoji as one character', async () => {
    await launchToEmptyForm();
    await enterText('Notes', 'Left 🚕');
    expect(screen.getByText('6 of 1,000 characters')).toBeVisible();
  });

  test.each([
    ['1,000 characters', 'é'.repeat(1000)],
    ['markup and line breaks', ' <b>{{name}}</b>\n$t(common.save) '],
  ])('%s are saved unchanged', async (_name, notes) => {
    const devices = await launchToValidForm();
    await enterText('Notes', notes);
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([{ notes }]);
  });

  test('1,001 characters are refused and not truncated', async () => {
    await launchToValidForm();
    await enterText('Notes', 'x'.repeat(1001));
    await submitIncidentForm();
    expect(screen.getByText(/Remove 1 character\./)).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(1001));
    expect(screen.getByLabelText('Notes')).not.toHaveProp('maxLength');
  });
});

describe('time', () => {
  test.each([
    ['later in the current minute', 30, '2027-01-07T22:00:59'],
    ['just within retention', 1, '2027-01-06T22:01'],
    ['years ago, without a retention limit', null, '2020-01-01T00:00'],
  ])('a time %s is saved', async (_name, retentionDays, localTime) => {
    const devices = await launchToValidForm({ settings: { retentionDays } });
    await pickDateTime(devices, 'Time', localTime);
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([
      { occurredAt: toIsoTime(localTime) },
    ]);
  });

  test.each([
    ['in the future', '2027-01-07T22:01', 'The time cannot be in the future.'],
    [
      'past retention',
      '2026-12-08T21:59',
      /Choose a time after Dec 8, 2026, 10:00 PM/,
    ],
  ])(
    'a time %s is refused with the reason',
    async (_name, localTime, expectedError) => {
      const devices = await launchToEditForm();
      await pickDateTime(devices, 'Time', localTime);
      await submitIncidentForm();
      expect(screen.getByText(expectedError)).toBeVisible();
      expect(await loadStoredIncidents(devices)).toEqual([
        createIncident('Argued'),
      ]);
    },
  );

  test('an unedited time is accepted after the clock is set back', async () => {
    const devices = await launchToEditForm();
    devices.clock.advanceTime(-HOUR_MS);
    await enterText('Notes', 'Edited');
    await submitIncidentForm();
    expect(screen.getByTestId('incident-row')).toHaveTextContent(/Edited/);
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await launchToEditForm();
    await pressControl('Back');
    expect(screen.getByTestId('incident-row')).toBeVisible();
  });

  test('"Keep editing" keeps the text', async () => {
    await launchToEmptyForm();
    await enterText('Notes', 'Unsaved');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  test('"Discard" saves nothing', async () => {
    await launchToValidForm();
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByText('No incidents yet.')).toBeVisible();
  });

  test("Android's back button asks first", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchToValidForm();
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test("iOS's back swipe is cancelled, and asks first", async () => {
    await launchToValidForm();
    const nativeScreen = screen.UNSAFE_getByProps({
      preventNativeDismiss: true,
    });
    fireEvent(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    await advanceTimers();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe('an incident that is purged while it is edited', () => {
  let devices;

  beforeEach(async () => {
    devices = await launchToEditForm({
      occurredAt: toIsoTime('2026-12-09T12:00'),
    });
    await enterText('Notes', 'Unsaved');
    await resumeAfterDays(devices, 1);
  });

  test('keeps the typed text under a notice', () => {
    expect(screen.getByText('This incident was deleted')).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  test('cannot be saved with its expired time', async () => {
    await submitIncidentForm();
    expect(screen.getByText(/Records this old are deleted/)).toBeVisible();
  });

  test('can be saved with a time within retention', async () => {
    await pickDateTime(devices, 'Time', '2027-01-08T20:00');
    await submitIncidentForm();
    expect(await loadStoredIncidents(devices)).toMatchObject([
      { category: 'ejection', notes: 'Unsaved' },
    ]);
  });
});
