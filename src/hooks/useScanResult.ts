import { useCallback } from 'react';
import { closeResult } from '../redux/reducers/scannerReducer';
import { setScanDecision } from '../redux/reducers/scansReducer';
import {
  selectNightCounts,
  selectRepeatNotice,
} from '../redux/selectors/scanSelectors';
import { getNightStart } from '../services/clock/local-time';
import type { Decision, Scan } from '../types';
import { useStoreDispatch, useStoreSelector } from './useStore';
import { useTemporaryFlag } from './useTemporaryFlag';

const DOUBLE_TAP_MS = 500;

export function useScanResult(scan: Scan) {
  const dispatch = useStoreDispatch();
  // The next guest's result can appear between the two taps of a double tap.
  const [isInputLocked, lockInput] = useTemporaryFlag(DOUBLE_TAP_MS);
  const nightStart = getNightStart(Date.parse(scan.scannedAt));

  function setDecision(decision: Decision | null) {
    lockInput();
    dispatch(setScanDecision({ scan, decision }));
  }

  return {
    scanNumber: useStoreSelector(
      state => selectNightCounts(state, nightStart).scanCount,
    ),
    repeatNotice: useStoreSelector(state => selectRepeatNotice(state, scan)),
    isInputLocked,
    setDecision,
    closeResult: useCallback(() => {
      dispatch(closeResult(scan.id));
    }, [dispatch, scan.id]),
  };
}

export type ScanResult = ReturnType<typeof useScanResult>;
