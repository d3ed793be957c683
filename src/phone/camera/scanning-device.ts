import { VisionCamera, type CameraDevice } from 'react-native-vision-camera';

// Relative to the main lens. A barcode then fills the aiming frame from about
// 20 cm, the minimum focus distance of the main lens of large-sensor phones.
const MAIN_LENS_ZOOM = 1.6;

/**
 * Prefers an iOS virtual device with an ultra-wide lens, to which the system
 * switches for a subject that is too close for the main lens. Android reports
 * no `zoomLensSwitchFactors`, so it gets its default back camera.
 */
export async function findScanningDevice(): Promise<CameraDevice | undefined> {
  const factory = await VisionCamera.createDeviceFactory();
  const virtualDevices = factory.cameraDevices.filter(
    device =>
      device.position === 'back' && device.zoomLensSwitchFactors.length > 0,
  );
  return (
    virtualDevices.find(device => device.type === 'triple') ??
    virtualDevices.find(device => device.type === 'dual-wide') ??
    factory.getDefaultCamera('back')
  );
}

export function getScanningZoom(device: CameraDevice): number {
  // On a virtual device, zoom 1 is the ultra-wide lens.
  const [mainLensFactor = 1] = device.zoomLensSwitchFactors;
  return mainLensFactor * MAIN_LENS_ZOOM;
}
