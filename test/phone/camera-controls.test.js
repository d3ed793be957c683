import { act, screen } from '@testing-library/react-native';
import { createDevice, nativeCamera } from './support/fake-native-camera';
import { renderViewfinder } from './support/render-viewfinder';

function getSessionDevice() {
  const [[connection]] = nativeCamera.session.configure.mock.calls[0];
  return connection.input;
}

describe('the torch', () => {
  test('is on once the session starts', async () => {
    await renderViewfinder({ isTorchOn: true });

    expect(nativeCamera.torchMode).toBe('on');
  });

  test.each([
    [true, 'on'],
    [false, 'off'],
  ])('follows a change of isTorchOn to %s', async (isTorchOn, expectedMode) => {
    const viewfinder = await renderViewfinder({ isTorchOn: !isTorchOn });

    await viewfinder.setProps({ isTorchOn });

    expect(nativeCamera.torchMode).toBe(expectedMode);
  });

  test('is on again after the session restarts', async () => {
    const viewfinder = await renderViewfinder({ isTorchOn: true });

    await viewfinder.setProps({ isActive: false });
    await viewfinder.setProps({ isActive: true });

    expect(nativeCamera.torchMode).toBe('on');
  });

  test('is on again after an interruption', async () => {
    await renderViewfinder({ isTorchOn: true });
    nativeCamera.torchMode = 'off';

    await act(async () => nativeCamera.session.listeners.interruptionEnded());

    expect(nativeCamera.torchMode).toBe('on');
  });

  test('may be absent without causing a camera failure', async () => {
    nativeCamera.hasTorch = false;

    const viewfinder = await renderViewfinder({ isTorchOn: true });

    expect(viewfinder.onFailure).not.toHaveBeenCalled();
  });
});

describe('the lens and zoom', () => {
  const wide = createDevice('wide-angle');
  const dual = createDevice('dual', { zoomLensSwitchFactors: [3] });
  const dualWide = createDevice('dual-wide', { zoomLensSwitchFactors: [2] });
  const triple = createDevice('triple', { zoomLensSwitchFactors: [2, 6] });

  test.each([
    ['a three-lens iPhone', [wide, dual, dualWide, triple], triple, 3.2],
    ['an iPhone with an ultra-wide lens', [wide, dualWide], dualWide, 3.2],
    ['an iPhone with a telephoto lens', [wide, dual], wide, 1.6],
    ['a multi-lens Android phone', [wide, createDevice('triple')], wide, 1.6],
  ])('suit %s', async (_phone, devices, expectedDevice, expectedZoom) => {
    nativeCamera.devices = devices;

    await renderViewfinder();

    expect(getSessionDevice()).toBe(expectedDevice);
    expect(nativeCamera.zoom).toBeCloseTo(expectedZoom);
  });

  test('stay within maxZoom', async () => {
    nativeCamera.maxZoom = 1.2;

    await renderViewfinder();

    expect(nativeCamera.zoom).toBe(1.2);
  });

  test('are restored after the session restarts', async () => {
    const viewfinder = await renderViewfinder();

    await viewfinder.setProps({ isActive: false });
    await viewfinder.setProps({ isActive: true });

    expect(nativeCamera.zoom).toBe(1.6);
  });
});

test('the preview has the tap-to-focus gesture', async () => {
  await renderViewfinder();

  expect(screen.root.props.gestureControllers).toMatchObject([
    { gesture: 'tap-to-focus' },
  ]);
});

test('the session stops when isActive becomes false', async () => {
  const viewfinder = await renderViewfinder();

  await viewfinder.setProps({ isActive: false });

  expect(nativeCamera.session.isRunning).toBe(false);
});

describe('onFailure', () => {
  test('is not called on a normal start', async () => {
    const viewfinder = await renderViewfinder({ isTorchOn: true });

    expect(viewfinder.onFailure).not.toHaveBeenCalled();
  });

  test('reports no-camera without a back camera', async () => {
    nativeCamera.devices = [createDevice('wide-angle', { position: 'front' })];

    const viewfinder = await renderViewfinder();

    expect(viewfinder.onFailure.mock.calls).toEqual([['no-camera']]);
  });

  test('reports camera-error if the devices cannot be listed', async () => {
    nativeCamera.deviceError = new Error('CameraX failed to initialize.');

    const viewfinder = await renderViewfinder();

    expect(viewfinder.onFailure.mock.calls).toEqual([['camera-error']]);
  });

  test('reports camera-error for a session error', async () => {
    const viewfinder = await renderViewfinder();

    nativeCamera.session.listeners.error(new Error('Fatal camera error.'));

    expect(viewfinder.onFailure.mock.calls).toEqual([['camera-error']]);
  });
});
