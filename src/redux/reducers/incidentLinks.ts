import type { ScanDay } from '../../services';
import type { Incident, Scan } from '../../types';
import type { IncidentsState } from './incidentsReducer';

interface LinkSources {
  incidents: Incident[];
  scanDays: ScanDay[];
  previousScanDays: ScanDay[];
  hasUnreadableRecords: boolean;
}

function findLinkedScans(incidents: Incident[], scanDays: ScanDay[]) {
  const scanIds = new Set(incidents.flatMap(({ scanId }) => scanId ?? []));
  const scansById = new Map<string, Scan>();
  for (const { scans } of scanDays) {
    if (scansById.size === scanIds.size) {
      break;
    }
    scans
      .filter(scan => scanIds.has(scan.id))
      .forEach(scan => scansById.set(scan.id, scan));
  }
  return scansById;
}

/** Clears each link to a deleted scan, and indexes the others by document hash. */
export function linkIncidents({
  incidents,
  scanDays,
  previousScanDays,
  hasUnreadableRecords,
}: LinkSources): IncidentsState {
  const linkedScans = findLinkedScans(incidents, scanDays);
  // An absent scan may only have failed to load, unless this action removed it.
  const previousScans = hasUnreadableRecords
    ? findLinkedScans(incidents, previousScanDays)
    : null;
  const isDeleted = (scanId: string) =>
    !linkedScans.has(scanId) && (previousScans?.has(scanId) ?? true);

  const records = incidents.map(incident =>
    incident.scanId !== null && isDeleted(incident.scanId)
      ? { ...incident, scanId: null }
      : incident,
  );

  const byDocumentHash: IncidentsState['byDocumentHash'] = {};
  for (const incident of records) {
    const hash =
      incident.scanId && linkedScans.get(incident.scanId)?.docNumberHash;
    if (hash) {
      byDocumentHash[hash] = [...(byDocumentHash[hash] ?? []), incident];
    }
  }
  return { records, byDocumentHash };
}
