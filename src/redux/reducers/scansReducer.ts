import { createAction, type Action } from '@reduxjs/toolkit';
import { getUtcDay, type ScanDay } from '../../services';
import type { Decision, IsoDateTime, Scan } from '../../types';
import { deleteAllRecords, deleteRecordsBefore } from './purgeActions';

export const addScan = createAction<Scan>('scans/addScan');
export const deleteScan = createAction<Scan>('scans/deleteScan');
export const setScanDecision = createAction<{
  scan: Scan;
  decision: Decision | null;
}>('scans/setScanDecision');

/** The index of the first match, or `items.length` if there is none. */
function findInsertionIndex<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): number {
  const index = items.findIndex(isMatch);
  return index === -1 ? items.length : index;
}

/** Replaces the scans of the day of `time`, adding or removing that day as needed. */
function updateDay(
  scanDays: ScanDay[],
  time: IsoDateTime,
  updateScans: (scans: Scan[]) => Scan[],
): ScanDay[] {
  const day = getUtcDay(time);
  const index = findInsertionIndex(scanDays, other => other.day <= day);
  const hasDay = scanDays[index]?.day === day;
  const scans = updateScans(hasDay ? scanDays[index].scans : []);

  const newerDays = scanDays.slice(0, index);
  const olderDays = scanDays.slice(hasDay ? index + 1 : index);
  return newerDays.concat(scans.length > 0 ? [{ day, scans }] : [], olderDays);
}

function insertScan(scans: Scan[], scan: Scan): Scan[] {
  const index = findInsertionIndex(
    scans,
    other => other.scannedAt <= scan.scannedAt,
  );
  return scans.slice(0, index).concat(scan, scans.slice(index));
}

function deleteScansBefore(scanDays: ScanDay[], cutoff: IsoDateTime) {
  const oldestScan = scanDays.at(-1)?.scans.at(-1);
  if (oldestScan === undefined || oldestScan.scannedAt >= cutoff) {
    return scanDays;
  }
  const keptDays = scanDays.filter(({ day }) => day >= getUtcDay(cutoff));
  return updateDay(keptDays, cutoff, scans =>
    scans.filter(scan => scan.scannedAt >= cutoff),
  );
}

/**
 * Holds the scans by day, newest first, so that a change copies one day. It does
 * not use `createSlice`, because Immer would freeze every loaded scan.
 */
export default function scansReducer(
  scanDays: ScanDay[] = [],
  action: Action,
): ScanDay[] {
  if (addScan.match(action)) {
    const scan = action.payload;
    return updateDay(scanDays, scan.scannedAt, scans =>
      insertScan(scans, scan),
    );
  }
  if (setScanDecision.match(action)) {
    const { scan, decision } = action.payload;
    return updateDay(scanDays, scan.scannedAt, scans =>
      scans.map(other =>
        other.id === scan.id ? { ...other, decision } : other,
      ),
    );
  }
  if (deleteScan.match(action)) {
    const scan = action.payload;
    return updateDay(scanDays, scan.scannedAt, scans =>
      scans.filter(other => other.id !== scan.id),
    );
  }
  if (deleteRecordsBefore.match(action)) {
    return deleteScansBefore(scanDays, action.payload);
  }
  return deleteAllRecords.match(action) ? [] : scanDays;
}
