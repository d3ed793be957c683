import type { Scan, ScanMode } from '../../types';
import type { RootState } from '../store/storeTypes';
import { selectScanById } from './scanSelectors';
import { selectSettings } from './settingsSelectors';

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

/** False during a card-front capture and while a result is undecided. */
export function selectIsAwaitingDocument(state: RootState): boolean {
  const scan = selectResultScan(state);
  const hasUndecidedResult = scan !== null && scan.decision === null;
  return selectPendingLicense(state) === null && !hasUndecidedResult;
}
