import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';
import { expectVerdict } from './support/result-assertions';

const NOTES = 'The photo did not match the guest.';

async function selectOption(app, label, optionLabel) {
  await app.getByLabel(new RegExp(`^${label}: `)).click();
  await app.getByLabel(optionLabel, { exact: true }).click();
}

async function scanLicense(phone, specimenName, expectedVerdict) {
  const { app } = phone;
  const { firstName, lastName } = await phone.showLicense(specimenName);
  await expect(app.getByText(`${firstName} ${lastName}`)).toBeVisible();
  await expectVerdict(app, expectedVerdict);
  await phone.removeDocument();
}

async function logIncident(app) {
  await pressButton(app, 'Log incident');
  await selectOption(app, 'Category', 'Fake ID attempt');
  await app.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
  await pressButton(app, 'Save');
}

test('7. History filter', async ({ app, phone }) => {
  const verdictsBySpecimen = {
    'of-age': 'PASS',
    underage: 'FAIL',
    'birthday-today': 'PASS',
    expired: 'FAIL',
    canadian: 'PASS',
  };
  await phone.completeFirstLaunch();
  for (const [specimenName, verdict] of Object.entries(verdictsBySpecimen)) {
    await scanLicense(phone, specimenName, verdict);
    await pressButton(app, 'Scan next');
  }
  await pressButton(app, 'History');
  const rows = app.getByTestId('scan-row');
  await expect(rows).toHaveCount(5);

  await pressButton(app, 'Filters');
  await selectOption(app, 'Verdict', 'FAIL');
  await pressButton(app, 'Show 2 scans');

  await expect(rows).toHaveText([/DEMOREST.*FAIL/, /MOCKFORD.*FAIL/]);
});

test('8. Linked incident', async ({ app, phone }) => {
  await phone.completeFirstLaunch();
  await scanLicense(phone, 'underage', 'FAIL');

  await logIncident(app);

  await pressButton(app, 'Scan next');
  await pressButton(app, 'Incidents');
  const row = app.getByTestId('incident-row');
  await expect(row).toContainText('Fake ID attempt');
  await expect(row).toContainText(NOTES);
  await expect(row).toContainText('Linked to TYLER MOCKFORD');
});

test('9. Retention purge', async ({ app, phone }) => {
  const getStoredText = async () => JSON.stringify(await phone.dumpStorage());
  await phone.completeFirstLaunch();
  await pressButton(app, 'Settings');
  await app.getByRole('textbox', { name: 'Days to keep records' }).fill('1');
  await pressButton(app, 'Save');
  await expect(app.getByRole('button', { name: 'Saved' })).toBeVisible();
  await pressButton(app, 'Back');
  await scanLicense(phone, 'of-age', 'PASS');
  await expect.poll(getStoredText).toContain('SAMPLETON');

  await phone.moveClock({ days: 2 });
  await phone.relaunchApp();

  await pressButton(app, 'History');
  await expect(app.getByText('No scans yet.')).toBeVisible();
  await expect.poll(getStoredText).not.toContain('SAMPLETON');
});

test('10. Offline use', async ({ app, phone }) => {
  await phone.setSwitches({ isAirplaneMode: true });
  await phone.completeFirstLaunch();

  await scanLicense(phone, 'of-age', 'PASS');
  await logIncident(app);
  await pressButton(app, 'Admit');
  await pressButton(app, 'Scan next');

  await expect(app.getByText('Could not save')).toBeHidden();
  await phone.relaunchApp();
  await pressButton(app, 'History');
  await expect(app.getByTestId('scan-row')).toHaveText([/SAMPLETON.*Admitted/]);
  await pressButton(app, 'Back');
  await pressButton(app, 'Incidents');
  await expect(app.getByTestId('incident-row')).toContainText(NOTES);
});

test('a date range that starts tomorrow matches no scan', async ({
  app,
  phone,
}) => {
  await phone.completeFirstLaunch();
  await phone.showLicense('of-age');
  await pressButton(app, 'Scan next');
  await pressButton(app, 'History');
  await pressButton(app, 'Filters');
  await pressButton(app, 'From: Any date');
  await phone.pickDateTime(await phone.getDate({ days: 1 }));
  await pressButton(app, 'Show 0 scans');
  await expect(app.getByText('No scans match.')).toBeVisible();
});
