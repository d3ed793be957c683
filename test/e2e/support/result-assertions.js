import { expect } from '@playwright/test';

/** Retries a text capture once, since a slow machine can exceed its timeout. */
export async function expectVerdict(app, verdict) {
  const banner = app.getByTestId('verdict-banner');
  const retryButton = app.getByRole('button', { name: 'Try again' });
  await banner.or(retryButton).waitFor();
  if (await retryButton.isVisible()) {
    await retryButton.click();
  }
  await app.getByTestId('decision-buttons').waitFor();
  await expect(banner).toContainText(verdict);
}

export async function expectFlag(app, flagTitle) {
  await expect(app.getByText(flagTitle, { exact: true })).toBeVisible();
}
