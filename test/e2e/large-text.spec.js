import { expect, test } from './support/fixtures';
import { expectVerdict } from './support/result-assertions';

/**
 * Runs in the page. Browsers have no system text size, so this doubles every
 * text except the verdict word and the age, which do not scale on a phone.
 */
function doubleTextSize(elements) {
  const maxScalableFontSize = 30;
  for (const element of elements) {
    const { fontSize, lineHeight } =
      element.ownerDocument.defaultView.getComputedStyle(element);
    if (parseFloat(fontSize) <= maxScalableFontSize) {
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  }
}

/** Runs in the page. Returns the texts that are wider than their parent or the screen. */
function findClippedTexts(elements) {
  return elements
    .filter(element => {
      const box = element.getBoundingClientRect();
      const parentBox = element.parentElement.getBoundingClientRect();
      const screenWidth = element.ownerDocument.body.clientWidth;
      return (
        box.left < Math.max(parentBox.left, 0) - 1 ||
        box.right > Math.min(parentBox.right, screenWidth) + 1
      );
    })
    .map(element => element.textContent);
}

async function expectToFitAtDoubleSize(app) {
  // react-native-web sets `dir` on every outermost Text.
  const texts = app.locator('[dir="auto"]').filter({ visible: true });
  await expect(texts).not.toHaveCount(0);
  await texts.evaluateAll(doubleTextSize);
  expect(await texts.evaluateAll(findClippedTexts)).toEqual([]);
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

  test('the hint and the torch fit above the toggles', async ({ app }) => {
    const hint = app.getByText(/^Move back/);
    await hint.waitFor();
    await expectToFitAtDoubleSize(app);
    await expect(hint).toBeInViewport({ ratio: 1 });
    await expect(app.getByRole('switch', { name: 'Torch' })).toBeInViewport({
      ratio: 1,
    });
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
