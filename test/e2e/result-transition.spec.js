import { expect, test } from './support/fixtures';
import { expectVerdict } from './support/result-assertions';

/** Runs in the page. Returns a map that receives the bounds of each banner element. */
function observeBannerBounds(body) {
  const { MutationObserver } = body.ownerDocument.defaultView;
  const boundsByBanner = new Map();
  new MutationObserver(() => {
    const banner = body.querySelector('[data-testid="verdict-banner"]');
    if (banner !== null) {
      boundsByBanner.set(banner, banner.getBoundingClientRect().toJSON());
    }
  }).observe(body, { childList: true, subtree: true });
  return boundsByBanner;
}

test('the banner does not move when Result replaces its preview', async ({
  app,
  phone,
}) => {
  await phone.completeFirstLaunch();
  const boundsByBanner = await app
    .locator('body')
    .evaluateHandle(observeBannerBounds);

  await phone.showLicense('underage');
  await expectVerdict(app, 'FAIL');

  const bounds = await boundsByBanner.evaluate(map => [...map.values()]);
  expect(bounds).toHaveLength(2);
  expect(bounds[0]).toEqual(bounds[1]);
});
