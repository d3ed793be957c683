import { weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeName } from '../../screening';
import { flattenScanDays, getUtcDay, type ScanDay } from '../../services';
import type { Scan, ScanFilter } from '../../types';

type TimeRange = Pick<ScanFilter, 'from' | 'to'>;

// Keyed by a day's array, so a deleted scan's name is released with that array.
const getNormalizedLastNames = weakMapMemoize((scans: Scan[]) =>
  scans.map(scan => normalizeName(scan.lastName ?? '')),
);

function getDaysInRange(scanDays: ScanDay[], { from, to }: TimeRange) {
  const daysInRange: ScanDay[] = [];
  for (const scanDay of scanDays) {
    if (from !== null && scanDay.day < getUtcDay(from)) {
      break;
    }
    if (to === null || scanDay.day <= getUtcDay(to)) {
      daysInRange.push(scanDay);
    }
  }
  return daysInRange;
}

function isInRange({ scannedAt }: Scan, { from, to }: TimeRange): boolean {
  return (
    (from === null || scannedAt >= from) && (to === null || scannedAt < to)
  );
}

function matchesFields(scan: Scan, filter: ScanFilter): boolean {
  const { verdict, docType, decision, flagCode } = filter;
  return (
    (verdict === null || scan.verdict === verdict) &&
    (docType === null || scan.docType === docType) &&
    (decision === null || (scan.decision ?? 'none') === decision) &&
    (flagCode === null || scan.flags.some(flag => flag.code === flagCode)) &&
    isInRange(scan, filter)
  );
}

/** Newest first. Reads only the days that `range` covers. */
export function getScansInRange(scanDays: ScanDay[], range: TimeRange): Scan[] {
  return flattenScanDays(getDaysInRange(scanDays, range)).filter(scan =>
    isInRange(scan, range),
  );
}

/** Newest first. `lastNameQuery` matches any part of the last name. */
export function filterScans(scanDays: ScanDay[], filter: ScanFilter): Scan[] {
  const query = normalizeName(filter.lastNameQuery);
  const matches: Scan[] = [];
  for (const { scans } of getDaysInRange(scanDays, filter)) {
    const lastNames = query === '' ? null : getNormalizedLastNames(scans);
    scans.forEach((scan, index) => {
      const matchesName =
        lastNames === null || lastNames[index].includes(query);
      if (matchesName && matchesFields(scan, filter)) {
        matches.push(scan);
      }
    });
  }
  return matches;
}

/** Searches newest first, so a scan that was just added is found at once. */
export function findScan(scanDays: ScanDay[], id: string): Scan | undefined {
  for (const { scans } of scanDays) {
    const match = scans.find(scan => scan.id === id);
    if (match !== undefined) {
      return match;
    }
  }
  return undefined;
}
