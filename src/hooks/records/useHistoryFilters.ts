import moment from 'moment';
import { useMemo, useState } from 'react';
import { getNightStart, toLocalDate } from '../../services';
import type { CalendarDate, IsoDateTime, ScanFilter } from '../../types';
import { useClockValue } from '../time/useClockValue';

type TimeRange = Pick<ScanFilter, 'from' | 'to'>;
type FieldFilters = Omit<ScanFilter, keyof TimeRange>;

/** Local dates, both inclusive. A null date leaves that end open. */
interface DateRange {
  fromDate: CalendarDate | null;
  toDate: CalendarDate | null;
}

export type HistoryFilters = ReturnType<typeof useHistoryFilters>;

const EMPTY_DATE_RANGE: DateRange = { fromDate: null, toDate: null };

const EMPTY_FIELD_FILTERS: FieldFilters = {
  verdict: null,
  flagCode: null,
  docType: null,
  decision: null,
  lastNameQuery: '',
};

function isRangeReversed({ fromDate, toDate }: DateRange): boolean {
  return fromDate !== null && toDate !== null && fromDate > toDate;
}

/** A reversed `dateRange` covers the same days as the ordered one. */
function toTimeRange(dateRange: DateRange): TimeRange {
  const { fromDate, toDate } = dateRange;
  const [firstDate, lastDate] = isRangeReversed(dateRange)
    ? [toDate, fromDate]
    : [fromDate, toDate];
  return {
    from: firstDate && moment(firstDate).toISOString(),
    to: lastDate && moment(lastDate).add(1, 'day').startOf('day').toISOString(),
  };
}

function getNightRange(nightStart: IsoDateTime): TimeRange {
  return {
    from: nightStart,
    to: moment(nightStart).add(1, 'day').toISOString(),
  };
}

/** "Tonight" and the date range replace each other. All other filters combine. */
export function useHistoryFilters() {
  const nightStart = useClockValue(getNightStart);
  const [fieldFilters, setFieldFilters] = useState(EMPTY_FIELD_FILTERS);
  const [dateRange, setDateRange] = useState(EMPTY_DATE_RANGE);
  const [isTonight, setIsTonight] = useState(false);

  const scanFilter: ScanFilter = useMemo(
    () => ({
      ...fieldFilters,
      ...(isTonight ? getNightRange(nightStart) : toTimeRange(dateRange)),
    }),
    [fieldFilters, dateRange, isTonight, nightStart],
  );

  const { lastNameQuery, ...selections } = fieldFilters;
  const selectionCount = [
    ...Object.values(selections),
    dateRange.fromDate ?? dateRange.toDate,
  ].filter(selection => selection !== null).length;

  return {
    scanFilter,
    dateRange,
    isDateRangeReversed: isRangeReversed(dateRange),
    isTonight,
    /** The number of active filters, apart from the search and "Tonight". */
    selectionCount,
    isFiltered: selectionCount > 0 || isTonight || lastNameQuery !== '',
    updateFieldFilters(changes: Partial<FieldFilters>) {
      setFieldFilters(current => ({ ...current, ...changes }));
    },
    setRangeDate(bound: keyof DateRange, date: Date | null) {
      setIsTonight(false);
      setDateRange({
        ...dateRange,
        [bound]: date && toLocalDate(date.getTime()),
      });
    },
    toggleTonight() {
      setIsTonight(!isTonight);
      setDateRange(EMPTY_DATE_RANGE);
    },
    clearFilters() {
      setFieldFilters(EMPTY_FIELD_FILTERS);
      setDateRange(EMPTY_DATE_RANGE);
      setIsTonight(false);
    },
  };
}
