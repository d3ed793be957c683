import { createSelector } from '@reduxjs/toolkit';
import moment from 'moment';
import { REPEAT_WINDOW_HOURS } from '../../constants';
import { getRetentionCutoff } from '../../services';
import type { Incident, IsoDateTime, Scan, ScanFilter } from '../../types';
import type { RootState } from '../store/storeTypes';
import { selectIncidents, sortIncidents } from './incidentSelectors';
import { filterScans, findScan, getScansInRange } from './scanQueries';

interface RepeatNotice {
  previousScan: Scan | null;
  incidents: Incident[];
}

const selectScanDays = (state: RootState) => state.scans;

export const selectScanById = createSelector(
  [selectScanDays, (_state: RootState, scanId: string) => scanId],
  findScan,
);

export function selectScanCount(state: RootState): number {
  return state.scans.reduce((count, { scans }) => count + scans.length, 0);
}

export function selectNewestScanTime(state: RootState): IsoDateTime | null {
  return state.scans.at(0)?.scans[0].scannedAt ?? null;
}

/** Newest first. */
export const selectFilteredScans = createSelector(
  [selectScanDays, (_state: RootState, filter: ScanFilter) => filter],
  filterScans,
);

/** Counts from `nightStart` to the same local time on the next day. */
export const selectNightCounts = createSelector(
  [selectScanDays, (_state: RootState, nightStart: IsoDateTime) => nightStart],
  (scanDays, nightStart) => {
    const scans = getScansInRange(scanDays, {
      from: nightStart,
      to: moment(Date.parse(nightStart)).add(1, 'day').toISOString(),
    });
    return {
      scanCount: scans.length,
      admittedCount: scans.filter(scan => scan.decision === 'admitted').length,
      deniedCount: scans.filter(scan => scan.decision === 'denied').length,
    };
  },
);

/**
 * The latest other scan of the same document in the `REPEAT_WINDOW_HOURS` up to
 * `scan`, preferring one with a decision, and the incidents linked to any other
 * scan of that document. Null if there is neither.
 */
export const selectRepeatNotice = createSelector(
  [
    selectScanDays,
    (state: RootState) => state.incidents.byDocumentHash,
    (_state: RootState, scan: Scan) => scan,
  ],
  (scanDays, incidentsByHash, scan): RepeatNotice | null => {
    const { id, docNumberHash, scannedAt } = scan;
    if (docNumberHash === null) {
      return null;
    }
    const scanTimeMs = Date.parse(scannedAt);
    const earlierScans = getScansInRange(scanDays, {
      from: moment(scanTimeMs)
        .subtract(REPEAT_WINDOW_HOURS, 'hours')
        .toISOString(),
      to: moment(scanTimeMs).add(1, 'millisecond').toISOString(),
    }).filter(
      other => other.docNumberHash === docNumberHash && other.id !== id,
    );
    const previousScan =
      earlierScans.find(other => other.decision !== null) ??
      earlierScans.at(0) ??
      null;
    const incidents = sortIncidents(
      incidentsByHash[docNumberHash] ?? [],
    ).filter(incident => incident.scanId !== id);
    return previousScan === null && incidents.length === 0
      ? null
      : { previousScan, incidents };
  },
);

/** How many records a purge at `nowMs` would delete under `retentionDays`. */
export const selectExpiredRecordCounts = createSelector(
  [
    selectScanDays,
    selectIncidents,
    (_state: RootState, retentionDays: number | null, nowMs: number) =>
      getRetentionCutoff(retentionDays, nowMs),
  ],
  (scanDays, incidents, cutoff) => {
    if (cutoff === null) {
      return { scanCount: 0, incidentCount: 0 };
    }
    return {
      scanCount: getScansInRange(scanDays, { from: null, to: cutoff }).length,
      incidentCount: incidents.filter(({ occurredAt }) => occurredAt < cutoff)
        .length,
    };
  },
);
