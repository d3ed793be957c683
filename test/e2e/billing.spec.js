import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.completeFirstLaunch();
});

test('11. Trial ended', async ({ app, phone }) => {
  await phone.moveClock({ days: 8 });
  await phone.relaunchApp();

  await expect(app.getByText('Free trial ended')).toBeVisible();
  for (const name of ['Subscribe', 'Buy lifetime', 'Restore']) {
    await expect(app.getByRole('button', { name })).toBeEnabled();
  }
  await expect(phone.viewfinder).toHaveCount(0);

  await app.getByRole('button', { name: 'History' }).click();
  await expect(app.getByText('No scans yet.')).toBeVisible();
});

test('a subscription bought on the paywall resumes scanning', async ({
  app,
  phone,
}) => {
  await phone.moveClock({ days: 8 });
  await app.getByRole('button', { name: 'Subscribe' }).click();
  await phone.showLicense('of-age');

  await expect(app.getByText('PASS', { exact: true })).toBeVisible();
});

test('a purchase that completes after the timeout still counts', async ({
  app,
  phone,
}) => {
  await app.getByRole('button', { name: 'Free trial: 7 days left' }).click();
  await expect(app.getByText('$149.99')).toBeVisible();
  await phone.setSwitches({ storeBehavior: 'timeout' });
  await app.getByRole('button', { name: 'Buy lifetime' }).click();

  await expect(app.getByText('The store is taking too long')).toBeVisible();
  await expect(app.getByText('Purchase complete')).toBeVisible();
});
