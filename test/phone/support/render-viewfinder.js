import { act, render } from '@testing-library/react-native';
import { createPhoneCamera } from '../../../src/phone/camera/phone-camera';
import { nativeCamera, resetNativeCamera } from './fake-native-camera';
import { flushScheduledCalls, workletConsole } from './fake-worklets';

jest.mock('react-native-nitro-modules', () => require('./fake-native-camera'));
jest.mock('react-native-worklets', () => require('./fake-worklets'));

beforeEach(() => {
  resetNativeCamera();
  workletConsole.error.mockClear();
});

export function createTextTarget(captureId) {
  return { kind: 'text', subject: 'card-front', captureId };
}

/** Resolves to the Viewfinder's mock callbacks and a `setProps` function. */
export async function renderViewfinder(initialProps = {}) {
  const { Viewfinder } = createPhoneCamera();
  const callbacks = {
    onBarcode: jest.fn(),
    onText: jest.fn(),
    onFailure: jest.fn(),
  };
  let props = {
    isActive: true,
    isTorchOn: false,
    target: { kind: 'barcode' },
    ...callbacks,
    ...initialProps,
  };
  const { rerender } = render(<Viewfinder {...props} />);
  await act(async () => {});

  async function setProps(changedProps) {
    props = { ...props, ...changedProps };
    rerender(<Viewfinder {...props} />);
    await act(async () => {});
  }

  return { ...callbacks, setProps };
}

/** Runs the frame thread for one frame of `scene`: `{ text }` or `{ barcodes }`. */
export function processFrame(scene) {
  const buffer = { pointer: scene, release: jest.fn() };
  const frame = {
    scene,
    orientation: 'left',
    getNativeBuffer: () => buffer,
    dispose: jest.fn(),
  };
  nativeCamera.frameOutput.onFrame?.(frame);
  return { frame, buffer };
}

/** Runs the frame thread for one frame, then the JavaScript thread. */
export function sendFrame(scene) {
  const resources = processFrame(scene);
  flushScheduledCalls();
  return resources;
}

export function sendFrames(scene, frameCount) {
  for (let index = 0; index < frameCount; index += 1) {
    sendFrame(scene);
  }
}

/** Sends a frame of `text` and finishes its recognition. The next frame returns it. */
export function recognizeFrame(text) {
  sendFrame({ text });
  nativeCamera.recognizers.forEach(recognizer =>
    recognizer.finishRecognition(),
  );
}
