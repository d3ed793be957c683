import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  createTestDevices,
  launchToScan,
  pressControl,
  relaunchApp,
  setAppState,
  showBarcode,
} from '../support/render-app';
import { getVerdict } from '../support/result-queries';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_POLL_MS = 1000;
const SUBSCRIBE = /^Subscribe/;
const BUY_LIFETIME = /^Buy lifetime/;
const TRIAL_CHIP = /^Free trial:/;

let devices;

async function advanceDays(dayCount) {
  devices.clock.advanceTime(dayCount * DAY_MS);
  await advanceTimers(CLOCK_POLL_MS);
}

async function setIsOnline(isOnline) {
  await act(async () => devices.network.setIsOnline(isOnline));
}

function isScanning() {
  return devices.camera.viewfinder?.isActive === true;
}

describe('during the trial', () => {
  beforeEach(async () => {
    devices = await launchToScan();
  });

  test.each([
    [0, '7 days left'],
    [6, '1 day left'],
  ])('after %i days the chip says "%s"', async (dayCount, expectedText) => {
    await advanceDays(dayCount);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("the chip opens the paywall, with the store's prices", async () => {
    await pressControl(TRIAL_CHIP);
    expect(screen.getByText('Subscribe · $9.99/month')).toBeVisible();
    expect(screen.getByText('Buy lifetime · $149.99')).toBeVisible();
  });

  test('a purchase in Settings removes the chip', async () => {
    await pressControl('Settings');
    await pressControl(BUY_LIFETIME);
    await pressControl('Back');
    expect(screen.queryByText(/days left/)).toBeNull();
  });

  test('a scan does not wait for a slow store', async () => {
    devices.billing.setBehavior('timeout');
    await relaunchApp(devices);
    await showBarcode(devices, createPayload('of-age'));
    expect(getVerdict()).toBe('PASS');
  });
});

describe('after the trial', () => {
  beforeEach(async () => {
    devices = await launchToScan();
    await advanceDays(8);
  });

  test('the paywall replaces the camera', () => {
    expect(screen.getByText('Free trial ended')).toBeVisible();
    expect(isScanning()).toBe(false);
  });

  test.each([SUBSCRIBE, BUY_LIFETIME])(
    '%s resumes scanning',
    async buttonName => {
      await pressControl(buttonName);
      expect(isScanning()).toBe(true);
    },
  );

  test('a double tap buys once', async () => {
    const purchase = jest.spyOn(devices.billing, 'purchase');
    fireEvent.press(screen.getByRole('button', { name: SUBSCRIBE }));
    await pressControl(SUBSCRIBE);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a purchase is kept across an offline relaunch', async () => {
    await pressControl(BUY_LIFETIME);
    await setIsOnline(false);
    await relaunchApp(devices);
    expect(isScanning()).toBe(true);
  });

  test('a refusal shows a retry message', async () => {
    devices.billing.setBehavior('refusal');
    await pressControl(SUBSCRIBE);
    expect(screen.getByText(/then try again/)).toBeVisible();
  });

  test('a timeout shows a retry message and enables the buttons', async () => {
    devices.billing.setBehavior('timeout');
    await pressControl(SUBSCRIBE);
    await advanceTimers(10000);
    expect(screen.getByText('The store is taking too long')).toBeVisible();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  });

  test('Restore says when there is nothing to restore', async () => {
    await pressControl('Restore purchase');
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  test('an offline phone disables the buttons and says why', async () => {
    await setIsOnline(false);
    expect(screen.getByText('You are offline')).toBeVisible();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });

  describe('a purchase made on another phone is found', () => {
    beforeEach(() => devices.billing.purchase('lifetime'));

    test('by Restore', async () => {
      await pressControl('Restore purchase');
      expect(isScanning()).toBe(true);
    });

    test('at launch', async () => {
      await relaunchApp(devices);
      expect(isScanning()).toBe(true);
    });

    test('on reconnect', async () => {
      await setIsOnline(false);
      await setIsOnline(true);
      expect(isScanning()).toBe(true);
    });

    test('on foreground', async () => {
      await setAppState('background');
      await setAppState('active');
      expect(isScanning()).toBe(true);
    });

    test('by "Try again" after the store was unreachable', async () => {
      devices.billing.setBehavior('offline');
      await relaunchApp(devices);
      devices.billing.setBehavior('normal');
      await pressControl('Try again');
      expect(isScanning()).toBe(true);
    });
  });
});

// The subscription is bought on 7 January, so its month is 31 days.
describe('a subscription past its end', () => {
  beforeEach(async () => {
    devices = await launchToScan();
    await pressControl(TRIAL_CHIP);
    await pressControl(SUBSCRIBE);
    await pressControl('Back');
  });

  test('still scans offline after 2 days', async () => {
    await setIsOnline(false);
    await advanceDays(31 + 2);
    expect(isScanning()).toBe(true);
  });

  test('shows the end of the grace period in Settings', async () => {
    await setIsOnline(false);
    await advanceDays(31 + 2);
    await pressControl('Settings');
    expect(
      screen.getByText(/^Scanning works until Feb 10, 2027/),
    ).toBeVisible();
  });

  test('shows the paywall offline after 3 days', async () => {
    await setIsOnline(false);
    await advanceDays(31 + 3);
    expect(screen.getByText('Subscription ended')).toBeVisible();
  });

  test('still scans if the store is unreachable', async () => {
    devices.billing.setBehavior('offline');
    await advanceDays(31 + 2);
    expect(isScanning()).toBe(true);
  });

  test('has no grace period once the store confirms its end', async () => {
    await advanceDays(31 + 1);
    expect(isScanning()).toBe(false);
  });

  test('continues if the store has renewed it', async () => {
    await advanceDays(30);
    await devices.billing.purchase('subscription');
    await advanceDays(10);
    expect(isScanning()).toBe(true);
  });
});

test.each([TRIAL_CHIP, 'Settings'])(
  'without billing, %s says that purchases are unavailable',
  async buttonName => {
    await launchToScan(createTestDevices({ billing: null }));
    await pressControl(buttonName);
    expect(
      screen.getByText('Purchases are unavailable in this build.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  },
);
