import { Platform } from 'react-native';
import { nativeCamera } from './support/fake-native-camera';
import { flushScheduledCalls } from './support/fake-worklets';
import {
  createTextTarget,
  processFrame,
  renderViewfinder,
  sendFrame,
  sendFrames,
} from './support/render-viewfinder';

// Jest resolves platform extensions as iOS.
jest.mock('../../src/phone/camera/usePdf417Reader', () =>
  require('../../src/phone/camera/usePdf417Reader.android'),
);

const PAYLOAD = '@\n\x1e\rANSI 636000';

let viewfinder;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  viewfinder = await renderViewfinder();
});

test('the scanner reads PDF417 only', () => {
  expect(nativeCamera.barcodeScanners[0].options).toEqual({
    barcodeFormats: ['pdf-417'],
  });
});

test('frames are RGB at 1440x2560', () => {
  expect(nativeCamera.frameOutput.options).toMatchObject({
    pixelFormat: 'rgb',
    targetResolution: { width: 1440, height: 2560 },
  });
});

test('rawValue is delivered for every frame that has the barcode', () => {
  sendFrames({ barcodes: [{ rawValue: PAYLOAD, displayValue: 'ANSI' }] }, 2);

  expect(viewfinder.onBarcode.mock.calls).toEqual([[PAYLOAD], [PAYLOAD]]);
});

test('without rawValue, rawBytes is decoded as ISO 8859-1', () => {
  const payload = '@\n\x00\x90DCSMUÑOZ';
  const rawBytes = Uint8Array.from(Buffer.from(payload, 'latin1')).buffer;

  sendFrame({ barcodes: [{ rawBytes }] });

  expect(viewfinder.onBarcode.mock.calls).toEqual([[payload]]);
});

test('a barcode with only a displayValue is ignored', () => {
  sendFrame({ barcodes: [{ displayValue: 'ANSI' }] });

  expect(viewfinder.onBarcode).not.toHaveBeenCalled();
});

test('a payload still queued when the target changes is dropped', async () => {
  processFrame({ barcodes: [{ rawValue: PAYLOAD }] });

  await viewfinder.setProps({ target: createTextTarget(1) });
  flushScheduledCalls();

  expect(viewfinder.onBarcode).not.toHaveBeenCalled();
});

test('a frame without a barcode is released', () => {
  const { frame } = sendFrame({});

  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('a new target object and callback keep the frame callback', async () => {
  const { onFrame } = nativeCamera.frameOutput;

  await viewfinder.setProps({
    target: { kind: 'barcode' },
    onBarcode: jest.fn(),
  });

  expect(nativeCamera.frameOutput.onFrame).toBe(onFrame);
});

test('switching targets does not reconfigure the session', async () => {
  await viewfinder.setProps({ target: createTextTarget(1) });
  await viewfinder.setProps({ target: { kind: 'none' } });
  await viewfinder.setProps({ target: { kind: 'barcode' } });

  expect(nativeCamera.session.configure).toHaveBeenCalledTimes(1);
});
