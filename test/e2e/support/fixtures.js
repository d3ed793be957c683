/**
 * Browser tests import `test` and `expect` from this file.
 *
 *   test('an underage license fails', async ({ app, phone }) => {
 *     await phone.completeFirstLaunch();
 *     await phone.showLicense('underage');
 *     await expect(app.getByText('FAIL', { exact: true })).toBeVisible();
 *   });
 *
 * A test starts on a fresh install, at 21:00 today in New York, with the clock
 * running. It fails on any page error, any console error and any request to an
 * origin other than the test server's.
 *
 * `app` is a FrameLocator for the app. It stays valid across a relaunch. Press
 * controls by role: their text takes no pointer events.
 * `phone` operates everything around the app. Every method is async.
 *
 * Camera. A document is drawn, read from its pixels, and stays in view until it
 * is replaced or removed. Each show method returns the document's fields.
 *   showLicense(name)        'of-age', 'underage', 'birthday-today', 'expired',
 *                            'canadian', 'damaged' or 'long-name'
 *   showCustomLicense(fields)
 *                            'of-age' with any of { firstName, lastName, dob,
 *                            expiry, documentNumber, jurisdiction, isDamaged }.
 *                            `documentNumber` defaults to an unused one; pass the
 *                            returned fields to show the same card again.
 *   showFront(variant)       The front of the last license: 'genuine',
 *                            'altered-name' or 'altered-dob'
 *   showPassport(variant, fields?)
 *                            'genuine' or 'altered-check-digit', with any of
 *                            { firstName, lastName, dob, expiry, documentNumber,
 *                            country }
 *   removeDocument()
 *   viewfinder               A locator, with the attributes data-active,
 *                            data-torch and data-target
 *
 * Clock. An offset is a moment duration, such as { days: 8 } or { hours: -1 }.
 *   getDate(offset?)         The phone's date plus `offset`, as YYYY-MM-DD
 *   moveClock(offset)
 *   setClock(localDateTime)  Such as '2030-03-01T23:59:50'
 *
 * Device
 *   setSwitches(switches)    Any of:
 *                            cameraState: 'granted', 'denied', 'no-camera', 'camera-error'
 *                            storeBehavior: 'normal', 'timeout', 'offline', 'refusal'
 *                            screenSize: '390x844', '320x568'
 *                            isAirplaneMode, isDiskFull: boolean
 *   getStatus()              { lastVibration, isKeptAwake, systemSettingsOpenCount }
 *   dumpStorage()            { localStorage, sessionStorage, indexedDB, caches, files }
 *   pickDateTime(value)      Fills and confirms the open picker, with
 *                            'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm'
 *
 * App
 *   completeFirstLaunch()    Accepts the notices and the default settings
 *   sendToBackground(), bringToForeground()
 *   relaunchApp()            Keeps storage, clock, switches, purchases and the
 *                            document in view
 */
import { test as base, expect } from '@playwright/test';
import { watchForFaults } from './fault-watcher';
import { PhoneDriver } from './phone-driver';

// Far from midnight and from the start of "tonight", whenever the tests run.
const START_TIME = '21:00';

export const test = base.extend({
  faultCheck: [
    async ({ context, baseURL }, provide) => {
      const faults = await watchForFaults(context, baseURL);
      await provide();
      expect(
        faults,
        'page errors, console errors and external requests',
      ).toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ page }, provide) => {
    const phone = new PhoneDriver(page);
    await phone.openSimulator(START_TIME);
    await provide(phone);
  },

  app: async ({ phone }, provide) => {
    await provide(phone.app);
  },
});

export { expect };
