import { useDeferredValue } from 'react';
import {
  deleteScan,
  selectFilteredScans,
  selectScanById,
  selectScanCount,
} from '../../redux';
import type { Scan, ScanFilter } from '../../types';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

interface ScanResults {
  /** Newest first. */
  scans: Scan[];
  /** The filter that produced `scans`. It can lag behind the requested one. */
  appliedFilter: ScanFilter;
  totalCount: number;
}

/** Filters in a deferred render, so that a keystroke is displayed first. */
export function useFilteredScans(filter: ScanFilter): ScanResults {
  const appliedFilter = useDeferredValue(filter);
  return {
    scans: useStoreSelector(state => selectFilteredScans(state, appliedFilter)),
    appliedFilter,
    totalCount: useStoreSelector(selectScanCount),
  };
}

export function useScanById(scanId: string | null): Scan | undefined {
  return useStoreSelector(state =>
    scanId === null ? undefined : selectScanById(state, scanId),
  );
}

export function useDeleteScan(): (scan: Scan) => void {
  const dispatch = useStoreDispatch();
  return scan => dispatch(deleteScan(scan));
}
