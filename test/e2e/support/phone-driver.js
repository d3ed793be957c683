import { SWITCHES_KEY } from '../../../dev/browser/simulator/simulator-state';
import { shiftDate } from '../../../dev/specimens/shift-date';
import { dumpBrowserStorage } from './storage-dump';

const LAUNCH_TIMEOUT_MS = 30000;

/** The `phone` fixture. Its methods are documented in fixtures.js. */
export class PhoneDriver {
  #page;
  #customLicenseCount = 0;

  constructor(page) {
    this.#page = page;
    this.app = page.getByTitle('Doorlight app').contentFrame();
    this.viewfinder = this.app.getByTestId('browser-viewfinder');
  }

  #callSimulator(methodName, ...args) {
    return this.#page.evaluate(
      call => window.simulator[call.methodName](...call.args),
      { methodName, args },
    );
  }

  async #waitForLaunch() {
    await this.#page.waitForFunction(
      () => window.simulator?.getState().isSplashVisible === false,
      undefined,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
  }

  /** Launches the app with the clock at `localTime` (HH:mm) today. */
  async openSimulator(localTime) {
    await this.#page.addInitScript(
      ({ key, time }) => {
        if (window.location.pathname === '/' && !localStorage.getItem(key)) {
          const startTime = new Date(`${new Date().toDateString()} ${time}`);
          const clockOffsetMs = startTime.getTime() - Date.now();
          localStorage.setItem(key, JSON.stringify({ clockOffsetMs }));
        }
      },
      { key: SWITCHES_KEY, time: localTime },
    );
    await this.#page.goto('/');
    await this.#waitForLaunch();
  }

  async completeFirstLaunch() {
    await this.app.getByRole('checkbox', { name: 'I understand' }).click();
    await this.app.getByRole('button', { name: 'Continue' }).click();
    const startButton = this.app.getByRole('button', {
      name: 'Start scanning',
    });
    await startButton.click();
    await startButton.waitFor({ state: 'hidden' });
  }

  sendToBackground() {
    return this.#callSimulator('setState', { isInBackground: true });
  }

  bringToForeground() {
    return this.#callSimulator('setState', { isInBackground: false });
  }

  async relaunchApp() {
    await this.#callSimulator('relaunchApp');
    await this.#waitForLaunch();
  }

  showLicense(name) {
    return this.#callSimulator('showLicense', name);
  }

  showCustomLicense(fields) {
    this.#customLicenseCount += 1;
    return this.#callSimulator('showLicense', 'of-age', {
      documentNumber: `C${73400000 + this.#customLicenseCount}`,
      ...fields,
    });
  }

  showFront(variant) {
    return this.#callSimulator('showFront', variant);
  }

  showPassport(variant, fields) {
    return this.#callSimulator('showPassport', variant, fields);
  }

  removeDocument() {
    return this.#callSimulator('removeDocument');
  }

  async getDate(offset = {}) {
    return shiftDate(await this.#callSimulator('getToday'), offset);
  }

  moveClock(offset) {
    return this.#callSimulator('moveClock', offset);
  }

  setClock(localDateTime) {
    // Parsed in the page, whose time zone differs from this process's.
    return this.#page.evaluate(
      value => window.simulator.setClock(new Date(value).getTime()),
      localDateTime,
    );
  }

  setSwitches(switches) {
    return this.#callSimulator('setSwitches', switches);
  }

  getStatus() {
    return this.#page.evaluate(() => {
      const { lastVibration, isKeptAwake, systemSettingsOpenCount } =
        window.simulator.getState();
      return { lastVibration, isKeptAwake, systemSettingsOpenCount };
    });
  }

  dumpStorage() {
    return dumpBrowserStorage(this.#page);
  }

  async pickDateTime(value) {
    const input = this.app.getByTestId('date-time-input');
    await input.fill(value);
    await this.app.getByTestId('date-time-confirm').getByRole('button').click();
  }
}
