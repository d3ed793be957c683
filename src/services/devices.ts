import type { ComponentType } from 'react';
import type { DateTimePickerProps } from '../types';
import type { Billing } from './billing/billing-port';
import type { Camera } from './camera/camera-port';
import type { Clock } from './clock/clock-port';
import type { Feedback } from './feedback/feedback-port';
import type { Network } from './network/network-port';
import type { Secrets } from './secrets/secrets-port';
import type { Storage } from './storage/storage-port';

/** The port implementations that an entry point passes to `App`. */
export interface Devices {
  /** Null in a build without a store integration. */
  billing: Billing | null;
  camera: Camera;
  clock: Clock;
  feedback: Feedback;
  network: Network;
  secrets: Secrets;
  storage: Storage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  hideSplash(): void;
}
