import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  triggerPattern,
  type HapticEvent,
  type HapticOptions,
} from 'react-native-haptic-feedback';
import type { Feedback } from '../services';
import type { Verdict } from '../types';

const PULSE_GAP_MS = 110;

const HAPTIC_OPTIONS: HapticOptions = {
  // Vibrates even if the ringer mode is silent.
  ignoreAndroidSystemSettings: true,
  // iPhones without Core Haptics play the system vibration.
  enableVibrateFallback: true,
};

function createPattern(pulseCount: number, durationMs: number): HapticEvent[] {
  return Array.from({ length: pulseCount }, (_, index) => ({
    type: 'continuous',
    time: index * (durationMs + PULSE_GAP_MS),
    duration: durationMs,
    intensity: 1,
  }));
}

const VERDICT_PATTERNS: Record<Verdict, HapticEvent[]> = {
  pass: createPattern(1, 70),
  review: createPattern(2, 150),
  fail: createPattern(3, 300),
};

export function createPhoneFeedback(): Feedback {
  return {
    signalVerdict(verdict) {
      triggerPattern(VERDICT_PATTERNS[verdict], HAPTIC_OPTIONS);
    },

    setKeepAwake(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
