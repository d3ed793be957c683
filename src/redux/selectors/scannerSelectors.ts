import type { Scan, ScanMode } from '../../types';
import type { RootState } from '../store/storeTypes';
import { selectScanById } from './scanSelectors';
import { selectSettings } from './settingsSelectors';

type ScannerStage = 'aiming' | 'card-front' | 'undecided' | 'decided';

export const selectDocType = (state: RootState) => state.scanner.docType;

export const selectIsTorchOn = (state: RootState) => state.scanner.isTorchOn;

export const selectPendingLicense = (state: RootState) =>
  state.scanner.pendingLicense;

export function selectScanMode(state: RootState): ScanMode {
  return state.scanner.modeOverride ?? selectSettings(state).defaultMode;
}

/** Null also when the displayed scan has been deleted or purged. */
export function selectResultScan(state: RootState): Scan | null {
  const { resultScanId } = state.scanner;
  return resultScanId === null
    ? null
    : (selectScanById(state, resultScanId) ?? null);
}

export function selectScannerStage(state: RootState): ScannerStage {
  if (selectPendingLicense(state) !== null) {
    return 'card-front';
  }
  const scan = selectResultScan(state);
  if (scan === null) {
    return 'aiming';
  }
  return scan.decision === null ? 'undecided' : 'decided';
}

export function selectIsAwaitingDocument(state: RootState): boolean {
  const stage = selectScannerStage(state);
  return stage === 'aiming' || stage === 'decided';
}
