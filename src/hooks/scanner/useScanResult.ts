import { useCallback } from 'react';
import {
  closeResult,
  selectNightCounts,
  selectRepeatNotice,
  setScanDecision,
} from '../../redux';
import { getNightStart } from '../../services';
import type { Decision, Scan } from '../../types';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';
import { useTemporaryFlag } from '../time/useTemporaryFlag';

const DOUBLE_TAP_MS = 500;

export function useScanResult(scan: Scan) {
  const dispatch = useStoreDispatch();
  // The next guest's result can appear between the two taps of a double tap.
  const [isInputLocked, lockInput] = useTemporaryFlag(DOUBLE_TAP_MS);

  function setDecision(decision: Decision | null) {
    lockInput();
    dispatch(setScanDecision({ scan, decision }));
  }

  return {
    isInputLocked,
    setDecision,
    closeResult: useCallback(() => {
      dispatch(closeResult(scan.id));
    }, [dispatch, scan.id]),
  };
}

export type ScanResult = ReturnType<typeof useScanResult>;

export function useRepeatNotice(scan: Scan) {
  return useStoreSelector(state => selectRepeatNotice(state, scan));
}

/** The ordinal of `newestScan` within its night. */
export function useScanNumber(newestScan: Scan): number {
  const nightStart = getNightStart(Date.parse(newestScan.scannedAt));
  return useStoreSelector(
    state => selectNightCounts(state, nightStart).scanCount,
  );
}
