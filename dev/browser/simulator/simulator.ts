import moment, { type DurationInputObject } from 'moment';
import { toLocalDate } from '../../../src/services/clock/local-time';
import { createFakeBilling } from '../../fakes/fake-billing';
import { createSettableClock } from '../../fakes/settable-clock';
import { createFrameReader } from '../recognition/frame-reader';
import { createFeedControls } from './feed-controls';
import { createSimulatorStore, type Switches } from './simulator-state';

/**
 * The phone around the app. It lives in the top window, so that the clock, the
 * camera feed and the store's purchases outlast a relaunch of the app's iframe.
 */
export function createSimulator() {
  const store = createSimulatorStore();
  const { clockOffsetMs, storeBehavior } = store.getState().switches;
  const clock = createSettableClock(Date.now() + clockOffsetMs);
  const billing = createFakeBilling(clock);
  billing.setBehavior(storeBehavior);

  function getToday() {
    return toLocalDate(clock.getTime());
  }

  function setClock(timeMs: number): void {
    clock.setTime(timeMs);
    store.saveSwitches({ clockOffsetMs: timeMs - Date.now() });
  }

  function moveClock(offset: DurationInputObject): void {
    setClock(moment(clock.getTime()).add(offset).valueOf());
  }

  function setSwitches(
    changes: Partial<Omit<Switches, 'clockOffsetMs'>>,
  ): void {
    store.saveSwitches(changes);
    if (changes.storeBehavior) {
      billing.setBehavior(changes.storeBehavior);
    }
    // A permission is changed in system settings, with the app in the background.
    if (changes.cameraState && !store.getState().isInBackground) {
      store.setState({ isInBackground: true });
      store.setState({ isInBackground: false });
    }
  }

  function relaunchApp(): void {
    store.setState({
      launchCount: store.getState().launchCount + 1,
      isSplashVisible: true,
      isInBackground: false,
      isKeptAwake: false,
    });
  }

  return {
    ...createFeedControls(store, getToday),
    getState: store.getState,
    setState: store.setState,
    subscribe: store.subscribe,
    billing,
    clock,
    readFrame: createFrameReader(),
    getToday,
    setClock,
    moveClock,
    setSwitches,
    relaunchApp,
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
