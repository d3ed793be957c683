import type { CameraFailure, Verdict } from '../../../src/types';
import type { BillingBehavior } from '../../fakes/fake-billing';

export const SWITCHES_KEY = 'simulator/switches';

/** The part of the state that survives a page reload. */
export interface Switches {
  screenSize: '390x844' | '320x568';
  clockOffsetMs: number;
  cameraState: 'granted' | 'denied' | CameraFailure;
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  storeBehavior: BillingBehavior;
}

/** What is in front of the camera. `id` names the control that selected it. */
export type CameraFeed =
  | { kind: 'still'; id: string; source: ImageBitmap }
  | {
      kind: 'webcam';
      id: 'webcam';
      source: HTMLVideoElement;
      stream: MediaStream;
    };

export interface SimulatorState {
  switches: Switches;
  feed: CameraFeed | null;
  launchCount: number;
  isSplashVisible: boolean;
  isInBackground: boolean;
  isKeptAwake: boolean;
  lastVibration: Verdict | null;
  systemSettingsOpenCount: number;
}

const DEFAULT_SWITCHES: Switches = {
  screenSize: '390x844',
  clockOffsetMs: 0,
  cameraState: 'granted',
  isAirplaneMode: false,
  isDiskFull: false,
  storeBehavior: 'normal',
};

export function createSimulatorStore() {
  const listeners = new Set<() => void>();
  let state: SimulatorState = {
    switches: {
      ...DEFAULT_SWITCHES,
      ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
    },
    feed: null,
    launchCount: 1,
    isSplashVisible: true,
    isInBackground: false,
    isKeptAwake: false,
    lastVibration: null,
    systemSettingsOpenCount: 0,
  };

  function setState(changes: Partial<SimulatorState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function saveSwitches(changes: Partial<Switches>): void {
    const switches = { ...state.switches, ...changes };
    localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
    setState({ switches });
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, setState, saveSwitches, subscribe };
}

export type SimulatorStore = ReturnType<typeof createSimulatorStore>;
