import { act, screen } from '@testing-library/react-native';
import { createPayload } from '../support/documents';
import {
  advanceTimers,
  createTestDevices,
  launchToScan,
  pressControl,
  setAppState,
  showBarcode,
} from '../support/render-app';

function launchWithCamera(cameraState) {
  const devices = createTestDevices();
  Object.assign(devices.camera, cameraState);
  return launchToScan(devices);
}

describe('permission', () => {
  test('is requested when Scan first opens', async () => {
    const { camera } = await launchWithCamera({ permission: 'undetermined' });
    expect(camera.viewfinder.isActive).toBe(true);
  });

  test('when refused, offers the system settings', async () => {
    const { camera } = await launchWithCamera({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });
    await pressControl('Open settings');
    expect(camera.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is rechecked on return from the system settings', async () => {
    const { camera } = await launchWithCamera({ permission: 'denied' });
    await setAppState('background');
    camera.permission = 'granted';
    await setAppState('active');
    expect(camera.viewfinder.isActive).toBe(true);
  });
});

describe('failure', () => {
  test.each([
    ['no-camera', 'No camera found'],
    ['camera-error', 'The camera stopped'],
  ])('%s shows "%s"', async (failure, expectedTitle) => {
    const { camera } = await launchToScan();
    act(() => camera.viewfinder.onFailure(failure));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('"Try again" remounts the viewfinder', async () => {
    const { camera } = await launchToScan();
    act(() => camera.viewfinder.onFailure('camera-error'));
    await pressControl('Try again');
    expect(camera.mountCount).toBe(2);
  });

  test('a render error leads back to Scan', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Viewfinder = jest.fn(() => {
      throw new Error('Injected render error.');
    });
    await launchWithCamera({ Viewfinder });
    consoleError.mockRestore();
    Viewfinder.mockImplementation(() => null);
    await pressControl('Back to Scan');
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
  });
});

describe('lifecycle', () => {
  test('the camera stays active behind a result', async () => {
    const devices = await launchToScan();
    await showBarcode(devices, createPayload('of-age'));
    expect(devices.camera.viewfinder.isActive).toBe(true);
    await pressControl('Admit');
    await pressControl('Scan next');
    expect(devices.camera.mountCount).toBe(1);
  });

  test('the camera stops in the background', async () => {
    const { camera } = await launchToScan();
    await setAppState('background');
    expect(camera.viewfinder.isActive).toBe(false);
  });

  test('the camera stops on another screen', async () => {
    const { camera } = await launchToScan();
    await pressControl('History');
    expect(camera.viewfinder.isActive).toBe(false);
  });

  test('the screen is kept awake only while the camera is active', async () => {
    const { feedback } = await launchToScan();
    await pressControl('History');
    expect(feedback.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('the torch stays on from guest to guest', async () => {
    const devices = await launchToScan();
    await pressControl('Torch', 'switch');
    await showBarcode(devices, createPayload('of-age'));
    await pressControl('Admit');
    await pressControl('Scan next');
    expect(devices.camera.viewfinder.isTorchOn).toBe(true);
  });

  test('a hint appears after 5 seconds without a read', async () => {
    await launchToScan();
    expect(screen.queryByText(/^Move back/)).toBeNull();
    await advanceTimers(5000);
    expect(screen.getByText(/^Move back/)).toBeOnTheScreen();
  });
});
