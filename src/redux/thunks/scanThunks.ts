import uuid from 'react-native-uuid';
import {
  assessDocument,
  hasComparableFields,
  readLicense,
  type DocumentReading,
  type LicenseReading,
  type ParsedDocument,
} from '../../screening';
import { toIsoDateTime, toLocalDate } from '../../services';
import type { ScanMode } from '../../types';
import { requestCardFront } from '../reducers/scannerReducer';
import { addScan } from '../reducers/scansReducer';
import {
  selectIsAwaitingDocument,
  selectPendingLicense,
  selectScanMode,
} from '../selectors/scannerSelectors';
import { selectSettings } from '../selectors/settingsSelectors';
import type { Thunk } from '../store/storeTypes';

function recordScan(
  reading: DocumentReading,
  docNumberHash: string | null,
  mode: ScanMode,
): Thunk {
  return (dispatch, getState, { devices }) => {
    const nowMs = devices.clock.getTime();
    const assessment = assessDocument(reading, {
      today: toLocalDate(nowMs),
      minAge: selectSettings(getState()).minAge,
    });
    dispatch(
      addScan({
        ...assessment,
        id: uuid.v4(),
        scannedAt: toIsoDateTime(nowMs),
        mode,
        docNumberHash,
        decision: null,
      }),
    );
    devices.feedback.signalVerdict(assessment.verdict);
  };
}

/** Resolves to false if `payload` is empty or another scan is in progress. */
export function scanLicense(payload: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { hashDocumentNumber }) => {
    const license = readLicense(payload);
    if (license === null) {
      return false;
    }
    const { reading, documentNumber } = license;
    const docNumberHash = await hashDocumentNumber(
      reading.issuer,
      documentNumber,
    );
    // Checked after the await, during which another read may have been accepted.
    if (!selectIsAwaitingDocument(getState())) {
      return false;
    }
    if (selectScanMode(getState()) === 'deep' && hasComparableFields(reading)) {
      dispatch(requestCardFront({ reading, docNumberHash }));
    } else {
      dispatch(recordScan(reading, docNumberHash, 'quick'));
    }
    return true;
  };
}

/** Resolves to false if another scan is in progress. */
export function scanPassport({
  reading,
  documentNumber,
}: ParsedDocument): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { hashDocumentNumber }) => {
    const docNumberHash = await hashDocumentNumber(
      reading.issuer,
      documentNumber,
    );
    if (!selectIsAwaitingDocument(getState())) {
      return false;
    }
    dispatch(recordScan(reading, docNumberHash, 'quick'));
    return true;
  };
}

/** `comparedReading` is the pending license's reading with its mismatch flags. */
export function completeDeepScan(comparedReading: LicenseReading): Thunk {
  return (dispatch, getState) => {
    const pending = selectPendingLicense(getState());
    if (pending !== null) {
      dispatch(recordScan(comparedReading, pending.docNumberHash, 'deep'));
    }
  };
}

export function skipCardFront(): Thunk {
  return (dispatch, getState) => {
    const pending = selectPendingLicense(getState());
    if (pending !== null) {
      dispatch(recordScan(pending.reading, pending.docNumberHash, 'quick'));
    }
  };
}
