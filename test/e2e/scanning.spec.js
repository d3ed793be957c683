import { expect, test } from './support/fixtures';
import { expectFlag, expectVerdict } from './support/result-assertions';

test.beforeEach(({ phone }) => phone.completeFirstLaunch());

test('1. Underage license', async ({ app, phone }) => {
  await phone.showLicense('underage');
  await expectVerdict(app, 'FAIL');
  await expectFlag(app, 'Underage');
  await expect(app.getByTestId('verdict-age')).toHaveText('20');
});

test('2. Birthday today', async ({ app, phone }) => {
  await phone.showLicense('birthday-today');
  await expectVerdict(app, 'PASS');
  await expect(app.getByTestId('verdict-age')).toHaveText('21');
});

test('3. Expired license', async ({ app, phone }) => {
  await phone.showLicense('expired');
  await expectVerdict(app, 'FAIL');
  await expectFlag(app, 'Expired');
});

test('4. Bad passport check digit', async ({ app, phone }) => {
  await app.getByRole('radio', { name: 'Passport' }).click();
  await phone.showPassport('altered-check-digit');
  await expectVerdict(app, 'FAIL');
  await expectFlag(app, 'Check digit mismatch');
});

test('5. Deep Scan mismatch', async ({ app, phone }) => {
  await app.getByRole('radio', { name: 'Deep' }).click();
  await phone.showLicense('of-age');
  await app.getByText('Deep Scan: barcode read').waitFor();
  await phone.showFront('altered-name');
  await expectVerdict(app, 'REVIEW');
  await expectFlag(app, 'Name mismatch');
});

test('12. Camera permission denied', async ({ app, phone }) => {
  await phone.setSwitches({ cameraState: 'denied' });
  await phone.relaunchApp();
  await expect(app.getByText(/needs the camera to read IDs/)).toBeVisible();
  await expect(
    app.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(phone.viewfinder).toHaveCount(0);
});
