import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../../services';
import PhoneViewfinder from './PhoneViewfinder';

export function createPhoneCamera(): Camera {
  // After a first refusal, Android still reports 'not-determined'.
  let wasRequestRefused = false;

  return {
    getPermission() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasRequestRefused
        ? 'undetermined'
        : 'denied';
    },

    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission();
      wasRequestRefused = !isGranted;
      return isGranted ? 'granted' : 'denied';
    },

    openSystemSettings: () => Linking.openSettings(),

    Viewfinder: PhoneViewfinder,
  };
}
