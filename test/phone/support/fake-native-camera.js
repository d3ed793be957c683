/**
 * A fake of react-native-nitro-modules that holds the camera's native objects.
 * The JavaScript of VisionCamera and its companions runs unmocked on top of it.
 */
import { createFakeTextRecognizer } from './fake-text-recognizer';

/** The state of the fake hardware. Tests read and set it. */
export const nativeCamera = {};

export function createDevice(type, overrides = {}) {
  return { type, position: 'back', zoomLensSwitchFactors: [], ...overrides };
}

export function resetNativeCamera() {
  Object.assign(nativeCamera, {
    devices: [createDevice('wide-angle')],
    deviceError: null,
    permissionStatus: 'authorized',
    grantsPermission: true,
    hasTorch: true,
    maxZoom: 10,
    torchMode: 'off',
    zoom: 1,
    isRecognizerPatched: true,
    session: null,
    frameOutput: null,
    objectOutput: null,
    barcodeScanners: [],
    recognizers: [],
  });
}

// As in CameraX, the controls reject while the session is stopped.
function createController(session) {
  function assertRunning() {
    if (!session.isRunning) {
      throw new Error('Camera is not active.');
    }
  }
  return {
    maxZoom: nativeCamera.maxZoom,
    async setZoom(zoom) {
      assertRunning();
      if (zoom > nativeCamera.maxZoom) {
        throw new Error(`zoom ${zoom} is out of range.`);
      }
      nativeCamera.zoom = zoom;
    },
    async setTorchMode(torchMode) {
      assertRunning();
      if (!nativeCamera.hasTorch) {
        throw new Error('No flash unit.');
      }
      nativeCamera.torchMode = torchMode;
    },
  };
}

function createSession() {
  const listeners = {};
  const createSubscriber = eventName => listener => {
    listeners[eventName] = listener;
    return { remove: () => delete listeners[eventName] };
  };
  const session = {
    isRunning: false,
    listeners,
    configure: jest.fn(async () => [createController(session)]),
    async start() {
      // The camera opens after the effects of the current render have run.
      await Promise.resolve();
      session.isRunning = true;
      listeners.started?.();
    },
    async stop() {
      session.isRunning = false;
      Object.assign(nativeCamera, { torchMode: 'off', zoom: 1 });
    },
    addOnStartedListener: createSubscriber('started'),
    addOnErrorListener: createSubscriber('error'),
    addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
  };
  return session;
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return nativeCamera.permissionStatus;
  },
  requestCameraPermission: async () => nativeCamera.grantsPermission,
  async createDeviceFactory() {
    const { devices, deviceError } = nativeCamera;
    if (deviceError) {
      throw deviceError;
    }
    return {
      cameraDevices: devices,
      getDefaultCamera: position =>
        devices.find(device => device.position === position),
      addOnCameraDevicesChangedListener() {},
    };
  },
  async createCameraSession() {
    nativeCamera.session = createSession();
    return nativeCamera.session;
  },
  createFrameOutput(options) {
    nativeCamera.frameOutput = {
      options,
      thread: {},
      setOnFrameCallback(onFrame) {
        this.onFrame = onFrame;
      },
      setOnFrameDroppedCallback() {},
    };
    return nativeCamera.frameOutput;
  },
  createObjectOutput(options) {
    nativeCamera.objectOutput = {
      options,
      setOnObjectsScannedCallback(onObjectsScanned) {
        this.onObjectsScanned = onObjectsScanned;
      },
    };
    return nativeCamera.objectOutput;
  },
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({ gesture: 'tap-to-focus' }),
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};

const barcodeScannerFactory = {
  createBarcodeScanner(options) {
    const scanner = { options, scanCodes: frame => frame.scene.barcodes ?? [] };
    nativeCamera.barcodeScanners.push(scanner);
    return scanner;
  },
};

function createRecognizer() {
  const recognizer = createFakeTextRecognizer({
    isPatched: nativeCamera.isRecognizerPatched,
  });
  nativeCamera.recognizers.push(recognizer);
  return recognizer;
}

const HYBRID_OBJECT_FACTORIES = {
  BarcodeScannerFactory: () => barcodeScannerFactory,
  CameraFactory: () => cameraFactory,
  FrameConverter: () => ({}),
  TextRecognizer: createRecognizer,
  WorkletQueueFactory: () => ({ wrapThreadInQueue() {} }),
};

export const NitroModules = {
  createHybridObject: name => HYBRID_OBJECT_FACTORIES[name](),
};

export const getHostComponent = name => name;

export const callback = wrappedFunction => ({ f: wrappedFunction });

// VisionCamera lists the devices when it is imported.
resetNativeCamera();
