import BootSplash from 'react-native-bootsplash';
import type { Devices } from '../services';
import { createPhoneCamera } from './camera/phone-camera';
import DateTimePicker from './date-time-picker/DateTimePicker';
import { createPhoneClock } from './phone-clock';
import { createPhoneFeedback } from './phone-feedback';
import { createPhoneNetwork } from './phone-network';
import { createPhoneSecrets } from './phone-secrets';
import { createPhoneStorage } from './phone-storage';

export function createPhoneDevices(): Devices {
  return {
    billing: null,
    camera: createPhoneCamera(),
    clock: createPhoneClock(),
    feedback: createPhoneFeedback(),
    network: createPhoneNetwork(),
    secrets: createPhoneSecrets(),
    storage: createPhoneStorage(),
    DateTimePicker,
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
