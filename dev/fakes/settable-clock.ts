import type { Clock } from '../../src/services/clock/clock-port';

export interface SettableClock extends Clock {
  setTime(timeMs: number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that runs with `Date.now`, at an adjustable offset from it. */
export function createSettableClock(startTimeMs = Date.now()): SettableClock {
  let offsetMs = startTimeMs - Date.now();
  return {
    getTime: () => Date.now() + offsetMs,
    is24HourFormat: () => false,
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
