import moment, { type DurationInputObject } from 'moment';
import type { CalendarDate } from '../../src/types';

export function shiftDate(
  date: CalendarDate,
  offset: DurationInputObject,
): CalendarDate {
  return moment(date).add(offset).format('YYYY-MM-DD');
}
