import moment from 'moment';
import type { IsoDateTime } from '../../types';

/**
 * Records dated before the returned instant are expired. A retention day is 24
 * hours in every time zone. Returns null if `retentionDays` is null.
 */
export function getRetentionCutoff(
  retentionDays: number | null,
  nowMs: number,
): IsoDateTime | null {
  return retentionDays === null
    ? null
    : moment.utc(nowMs).subtract(retentionDays, 'days').toISOString();
}
