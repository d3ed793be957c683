import type { Verdict } from '../../types';

export interface Feedback {
  /** Plays the vibration pattern of `verdict`. */
  signalVerdict(verdict: Verdict): void;
  setKeepAwake(isEnabled: boolean): void;
}
