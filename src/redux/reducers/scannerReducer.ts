import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LicenseReading } from '../../screening';
import type { DocumentType, ScanMode } from '../../types';
import { addScan } from './scansReducer';

/** A Deep Scan whose barcode is read and whose card front is not. */
export interface PendingLicense {
  reading: LicenseReading;
  docNumberHash: string | null;
}

interface ScannerState {
  docType: DocumentType;
  /** Null follows `Settings.defaultMode`. */
  modeOverride: ScanMode | null;
  isTorchOn: boolean;
  pendingLicense: PendingLicense | null;
  resultScanId: string | null;
}

const initialState: ScannerState = {
  docType: 'dl',
  modeOverride: null,
  isTorchOn: false,
  pendingLicense: null,
  resultScanId: null,
};

const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    setDocType(state, action: PayloadAction<DocumentType>) {
      state.docType = action.payload;
    },
    setScanMode(state, action: PayloadAction<ScanMode>) {
      state.modeOverride = action.payload;
    },
    resetScanMode(state) {
      state.modeOverride = null;
    },
    toggleTorch(state) {
      state.isTorchOn = !state.isTorchOn;
    },
    requestCardFront(state, action: PayloadAction<PendingLicense>) {
      state.pendingLicense = action.payload;
      state.resultScanId = null;
    },
    /** Takes a scan id, so that a late tap or timer cannot close a newer result. */
    closeResult(state, action: PayloadAction<string>) {
      if (state.resultScanId === action.payload) {
        state.resultScanId = null;
      }
    },
    returnToAiming(state) {
      state.pendingLicense = null;
      state.resultScanId = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(addScan, (state, action) => {
      state.pendingLicense = null;
      state.resultScanId = action.payload.id;
    });
  },
});

export const {
  setDocType,
  setScanMode,
  resetScanMode,
  toggleTorch,
  requestCardFront,
  closeResult,
  returnToAiming,
} = scannerSlice.actions;

export default scannerSlice.reducer;
