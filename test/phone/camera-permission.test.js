import { createPhoneCamera } from '../../src/phone/camera/phone-camera';
import { nativeCamera, resetNativeCamera } from './support/fake-native-camera';

jest.mock('react-native-nitro-modules', () =>
  require('./support/fake-native-camera'),
);
jest.mock('react-native-worklets', () => require('./support/fake-worklets'));

beforeEach(resetNativeCamera);

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the native status %s is %s', (status, expectedPermission) => {
  nativeCamera.permissionStatus = status;

  expect(createPhoneCamera().getPermission()).toBe(expectedPermission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request answered %s is %s', async (isGranted, expectedPermission) => {
  nativeCamera.grantsPermission = isGranted;

  expect(await createPhoneCamera().requestPermission()).toBe(
    expectedPermission,
  );
});

test.each([
  ['not-determined', 'denied'],
  ['authorized', 'granted'],
])(
  'after a refusal, the native status %s is %s',
  async (status, expectedPermission) => {
    const camera = createPhoneCamera();
    nativeCamera.grantsPermission = false;
    await camera.requestPermission();

    nativeCamera.permissionStatus = status;

    expect(camera.getPermission()).toBe(expectedPermission);
  },
);
