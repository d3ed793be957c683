import { expect, test } from './support/fixtures';
import { pressButton } from './support/press-button';

const PIN = '048273';

async function submitPin(app, fieldLabel, pin, buttonName) {
  await app.getByLabel(fieldLabel).pressSequentially(pin);
  await pressButton(app, buttonName);
}

async function setPin(app) {
  await pressButton(app, 'Set PIN');
  await submitPin(app, 'New PIN', PIN, 'Next');
  await submitPin(app, 'Repeat the PIN', PIN, 'Save PIN');
  await expect(app.getByText('A PIN is set')).toBeVisible();
}

test.beforeEach(async ({ app, phone }) => {
  await phone.completeFirstLaunch();
  await pressButton(app, 'Settings');
});

test('a lower minimum age passes a 20-year-old', async ({ app, phone }) => {
  await app.getByLabel('Minimum age').fill('18');
  await pressButton(app, 'Save');
  await expect(app.getByRole('button', { name: 'Saved' })).toBeVisible();
  await pressButton(app, 'Back');
  await phone.showLicense('underage');

  await expect(app.getByText('PASS', { exact: true })).toBeVisible();
});

test('the PIN is needed to open Settings after a relaunch', async ({
  app,
  phone,
}) => {
  await setPin(app);
  await phone.relaunchApp();
  await pressButton(app, 'Settings');
  await expect(app.getByText('Settings are locked')).toBeVisible();

  await submitPin(app, 'Manager PIN', PIN, 'Unlock');
  await expect(app.getByLabel('Minimum age')).toBeVisible();
});

test('a lockout survives a relaunch', async ({ app, phone }) => {
  await setPin(app);
  await phone.sendToBackground();
  await phone.bringToForeground();
  for (const expectedMessage of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Too many wrong PINs',
  ]) {
    await submitPin(app, 'Manager PIN', '1111', 'Unlock');
    await expect(app.getByText(expectedMessage)).toBeVisible();
  }

  await phone.relaunchApp();
  await pressButton(app, 'Settings');
  await expect(app.getByText(/Try again in \d+ seconds/)).toBeVisible();
});

test('storage does not contain the PIN', async ({ app, phone }) => {
  await setPin(app);
  await phone.relaunchApp();

  const dump = JSON.stringify(await phone.dumpStorage());
  expect(dump).toContain('pin-hash');
  expect(dump).not.toContain(PIN);
});
