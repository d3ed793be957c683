import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.completeFirstLaunch());

test('the camera stops in the background and restarts on return', async ({
  phone,
}) => {
  await phone.sendToBackground();
  await expect(phone.viewfinder).toHaveAttribute('data-active', 'false');
  await phone.bringToForeground();
  await expect(phone.viewfinder).toHaveAttribute('data-active', 'true');
});

test('a verdict vibrates', async ({ phone }) => {
  await phone.showLicense('expired');
  await expect
    .poll(() => phone.getStatus())
    .toMatchObject({ lastVibration: 'fail' });
});

test('the latest passing birth date advances at local midnight', async ({
  app,
  phone,
}) => {
  await phone.setClock('2024-02-29T23:59:55');
  await expect(app.getByText('Feb 28, 2003')).toBeVisible();
  await expect(app.getByText('Mar 1, 2003')).toBeVisible();
});
