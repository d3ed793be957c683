import { uses24HourClock } from 'react-native-localize';
import type { Clock } from '../services';

export function createPhoneClock(): Clock {
  return {
    getTime: () => Date.now(),
    is24HourFormat: uses24HourClock,
  };
}
