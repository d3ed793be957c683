import { expect, test } from './support/fixtures';
import { expectVerdict } from './support/result-assertions';

/**
 * Runs in the page. Browsers have no system text size, so this doubles every
 * text except the verdict word and the age, which do not scale on a phone.
 */
function doubleTextSize(body) {
  const maxScalableFontSize = 30;
  for (const { style } of body.querySelectorAll('[style*="font-size"]')) {
    const fontSize = parseFloat(style.fontSize);
    if (fontSize <= maxScalableFontSize) {
      style.fontSize = `${2 * fontSize}px`;
      style.lineHeight = `${2 * parseFloat(style.lineHeight)}px`;
    }
  }
}

/** Runs in the page. Returns the texts that are wider than their parent or the screen. */
function findClippedTexts(body) {
  return [...body.querySelectorAll('[style*="font-size"]')]
    .filter(element => {
      const box = element.getBoundingClientRect();
      const parentBox = element.parentElement.getBoundingClientRect();
      return (
        box.left < Math.max(parentBox.left, 0) - 1 ||
        box.right > Math.min(parentBox.right, body.clientWidth) + 1
      );
    })
    .map(element => element.textContent);
}

async function expectToFitAtDoubleSize(app) {
  const body = app.locator('body');
  await body.evaluate(doubleTextSize);
  expect(await body.evaluate(findClippedTexts)).toEqual([]);
}

test.describe('at 320x568 with 200% text', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.setSwitches({ screenSize: '320x568' });
    await phone.relaunchApp();
    await phone.completeFirstLaunch();
  });

  test('Scan fits', async ({ app }) => {
    await expectToFitAtDoubleSize(app);
  });

  for (const [specimenName, verdict] of [
    ['long-name', 'PASS'],
    ['underage', 'FAIL'],
    ['damaged', 'REVIEW'],
  ]) {
    test(`the ${specimenName} result fits above Admit and Deny`, async ({
      app,
      phone,
    }) => {
      await phone.showLicense(specimenName);
      await expectVerdict(app, verdict);
      await expectToFitAtDoubleSize(app);
      await expect(app.getByTestId('verdict-banner')).toBeInViewport({
        ratio: 1,
      });
      await expect(app.getByRole('button', { name: 'Admit' })).toBeInViewport({
        ratio: 1,
      });
    });
  }

  test('a decided result fits', async ({ app, phone }) => {
    await phone.showLicense('long-name');
    await app.getByRole('button', { name: 'Admit' }).click();
    await app.getByRole('timer').waitFor();
    await expectToFitAtDoubleSize(app);
  });
});
