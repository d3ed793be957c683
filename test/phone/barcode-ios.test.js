import { nativeCamera } from './support/fake-native-camera';
import {
  createTextTarget,
  renderViewfinder,
} from './support/render-viewfinder';

const PAYLOAD = '@\n\x1e\rANSI 636000';

let viewfinder;

beforeEach(async () => {
  viewfinder = await renderViewfinder();
});

function sendCode(value) {
  nativeCamera.objectOutput.onObjectsScanned([{ type: 'pdf-417', value }]);
}

test('the session has an object output for PDF417 only', () => {
  const [[connection]] = nativeCamera.session.configure.mock.calls[0];

  expect(connection.outputs.map(({ output }) => output.options)).toContainEqual(
    { enabledObjectTypes: ['pdf-417'] },
  );
});

test('no ML Kit scanner is created', () => {
  expect(nativeCamera.barcodeScanners).toEqual([]);
});

test('every sighting of a barcode is delivered', () => {
  sendCode(PAYLOAD);
  sendCode(PAYLOAD);

  expect(viewfinder.onBarcode.mock.calls).toEqual([[PAYLOAD], [PAYLOAD]]);
});

test('a barcode without a value is ignored', () => {
  sendCode(undefined);

  expect(viewfinder.onBarcode).not.toHaveBeenCalled();
});

test('a barcode goes to the latest onBarcode', async () => {
  const onBarcode = jest.fn();
  await viewfinder.setProps({ onBarcode });

  sendCode(PAYLOAD);

  expect(onBarcode.mock.calls).toEqual([[PAYLOAD]]);
});

test.each([
  ['the target is text', { target: createTextTarget(1) }],
  ['the target is none', { target: { kind: 'none' } }],
  ['the camera is inactive', { isActive: false }],
])('a barcode is ignored while %s', async (_condition, props) => {
  await viewfinder.setProps(props);

  sendCode(PAYLOAD);

  expect(viewfinder.onBarcode).not.toHaveBeenCalled();
});

test('switching targets does not reconfigure the session', async () => {
  await viewfinder.setProps({ target: createTextTarget(1) });
  await viewfinder.setProps({ target: { kind: 'none' } });
  await viewfinder.setProps({ target: { kind: 'barcode' } });

  expect(nativeCamera.session.configure).toHaveBeenCalledTimes(1);
});
