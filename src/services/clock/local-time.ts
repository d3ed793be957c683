import moment from 'moment';
import { NIGHT_START_HOUR } from '../../constants';
import type { CalendarDate, IsoDateTime } from '../../types';

export function toIsoDateTime(timeMs: number): IsoDateTime {
  return new Date(timeMs).toISOString();
}

/** The calendar date of `timeMs` in the device's time zone. */
export function toLocalDate(timeMs: number): CalendarDate {
  return moment(timeMs).format('YYYY-MM-DD');
}

/** The latest local `NIGHT_START_HOUR` at or before `timeMs`. */
export function getNightStart(timeMs: number): IsoDateTime {
  const time = moment(timeMs);
  const daysBack = time.hour() < NIGHT_START_HOUR ? 1 : 0;
  return time
    .subtract(daysBack, 'day')
    .hour(NIGHT_START_HOUR)
    .startOf('hour')
    .toISOString();
}
