import type { CalendarDate, Incident, Scan } from '../../types';
import { flattenScanDays, getUtcDay, type ScanDay } from './scan-days';

export const SCAN_KEY_PREFIX = 'scan:';
const INCIDENT_KEY_PREFIX = 'incident:';

export interface Records {
  scanDays: ScanDay[];
  incidents: Incident[];
  /** Days with data that failed to load. Removing a day erases that data. */
  unreadableDays: CalendarDate[];
}

interface RecordLocation {
  day: CalendarDate;
  key: string;
}

export interface RecordChange extends RecordLocation {
  /** Null for a deleted record. */
  record: Scan | Incident | null;
}

function locateScan(scan: Scan): RecordLocation {
  return { day: getUtcDay(scan.scannedAt), key: SCAN_KEY_PREFIX + scan.id };
}

// `createdAt` is constant, so an edit never moves an incident between days.
function locateIncident(incident: Incident): RecordLocation {
  return {
    day: getUtcDay(incident.createdAt),
    key: INCIDENT_KEY_PREFIX + incident.id,
  };
}

/** Returns both arrays without the leading and trailing items that they share. */
function trimSharedItems<Item>(
  before: Item[],
  after: Item[],
): [Item[], Item[]] {
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && before[start] === after[start]) {
    start += 1;
  }
  while (
    start < beforeEnd &&
    start < afterEnd &&
    before[beforeEnd - 1] === after[afterEnd - 1]
  ) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  return [before.slice(start, beforeEnd), after.slice(start, afterEnd)];
}

function diffRecords<Item extends Scan | Incident>(
  before: Item[],
  after: Item[],
  locateRecord: (record: Item) => RecordLocation,
): RecordChange[] {
  const [oldRecords, newRecords] = trimSharedItems(before, after);
  const oldRecordSet = new Set(oldRecords);
  const newIds = new Set(newRecords.map(record => record.id));
  return [
    ...newRecords
      .filter(record => !oldRecordSet.has(record))
      .map(record => ({ ...locateRecord(record), record })),
    ...oldRecords
      .filter(record => !newIds.has(record.id))
      .map(record => ({ ...locateRecord(record), record: null })),
  ];
}

/** Compares by reference, so the cost depends on the days that changed. */
export function getRecordChanges(
  before: Records,
  after: Records,
): RecordChange[] {
  const [oldDays, newDays] = trimSharedItems(before.scanDays, after.scanDays);
  return [
    ...diffRecords(
      flattenScanDays(oldDays),
      flattenScanDays(newDays),
      locateScan,
    ),
    ...diffRecords(before.incidents, after.incidents, locateIncident),
  ];
}
