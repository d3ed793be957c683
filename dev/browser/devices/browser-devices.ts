import type { Camera } from '../../../src/services/camera/camera-port';
import type { Devices } from '../../../src/services/devices';
import type { Network } from '../../../src/services/network/network-port';
import type { CameraPermission } from '../../../src/types';
import type { Simulator } from '../simulator/simulator';
import { getSimulator, subscribeToValue } from '../simulator/simulator-access';
import { browserSecrets } from './browser-secrets';
import { createBrowserStorage } from './browser-storage';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserViewfinder from './BrowserViewfinder';

function createCamera({ getState, setState }: Simulator): Camera {
  function getPermission(): CameraPermission {
    return getState().switches.cameraState === 'denied' ? 'denied' : 'granted';
  }

  return {
    getPermission,
    requestPermission: async () => getPermission(),
    openSystemSettings: () =>
      setState({
        systemSettingsOpenCount: getState().systemSettingsOpenCount + 1,
      }),
    Viewfinder: BrowserViewfinder,
  };
}

function createNetwork({ getState }: Simulator): Network {
  return {
    subscribeToConnectivity(listener) {
      listener(!getState().switches.isAirplaneMode);
      return subscribeToValue(
        state => !state.switches.isAirplaneMode,
        listener,
      );
    },
  };
}

export function createBrowserDevices(): Devices {
  const simulator = getSimulator();
  const { billing, clock, getState, setState } = simulator;
  return {
    billing,
    camera: createCamera(simulator),
    clock,
    feedback: {
      signalVerdict: verdict => setState({ lastVibration: verdict }),
      setKeepAwake: isEnabled => setState({ isKeptAwake: isEnabled }),
    },
    network: createNetwork(simulator),
    secrets: browserSecrets,
    storage: createBrowserStorage(() => getState().switches.isDiskFull),
    DateTimePicker: BrowserDateTimePicker,
    hideSplash: () => setState({ isSplashVisible: false }),
  };
}
