import { toLocalDate } from '../../services';
import type { CalendarDate } from '../../types';
import { useClockValue } from './useClockValue';

export function useToday(): CalendarDate {
  return useClockValue(toLocalDate);
}
