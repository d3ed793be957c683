import type { IsoDateTime } from '../../types';
import { toIsoDateTime } from '../clock/local-time';

export const MAX_PIN_ATTEMPTS = 5;

const LOCKOUT_MS = 60000;

export function getLockoutEnd(nowMs: number): IsoDateTime {
  return toIsoDateTime(nowMs + LOCKOUT_MS);
}

/**
 * Returns 0 when PIN entry is open. Only the `LOCKOUT_MS` before `lockedUntil`
 * are locked, so a clock set back by a day does not lock entry for a day.
 */
export function getLockoutSecondsLeft(
  lockedUntil: IsoDateTime | null,
  nowMs: number,
): number {
  const remainingMs =
    lockedUntil === null ? 0 : Date.parse(lockedUntil) - nowMs;
  const isLocked = remainingMs > 0 && remainingMs <= LOCKOUT_MS;
  return isLocked ? Math.ceil(remainingMs / 1000) : 0;
}
