import type { CalendarDate, IsoDateTime, Scan } from '../../types';

/** The scans of one UTC day, newest first. Never empty. */
export interface ScanDay {
  day: CalendarDate;
  scans: Scan[];
}

/** Records are grouped by UTC day, so a time zone change moves none of them. */
export function getUtcDay(time: IsoDateTime): CalendarDate {
  return time.slice(0, 'YYYY-MM-DD'.length);
}

export function compareNewestFirst(
  left: IsoDateTime,
  right: IsoDateTime,
): number {
  if (left === right) {
    return 0;
  }
  return left > right ? -1 : 1;
}

/** Returns the days newest first. */
export function groupScansByDay(scans: Scan[]): ScanDay[] {
  const sortedScans = [...scans].sort((left, right) =>
    compareNewestFirst(left.scannedAt, right.scannedAt),
  );
  const scanDays: ScanDay[] = [];
  for (const scan of sortedScans) {
    const day = getUtcDay(scan.scannedAt);
    const lastScanDay = scanDays.at(-1);
    if (lastScanDay?.day === day) {
      lastScanDay.scans.push(scan);
    } else {
      scanDays.push({ day, scans: [scan] });
    }
  }
  return scanDays;
}

export function flattenScanDays(scanDays: ScanDay[]): Scan[] {
  // `concat` copies whole arrays, which is much faster than `flatMap`.
  return ([] as Scan[]).concat(...scanDays.map(({ scans }) => scans));
}
