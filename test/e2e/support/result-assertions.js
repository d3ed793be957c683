import { expect } from '@playwright/test';

export async function expectVerdict(app, verdict) {
  await expect(app.getByTestId('verdict-banner')).toContainText(verdict);
}

export async function expectFlag(app, flagTitle) {
  await expect(app.getByText(flagTitle, { exact: true })).toBeVisible();
}
