import {
  returnToAiming,
  selectDocType,
  selectIsTorchOn,
  selectScanMode,
  setDocType,
  setScanMode,
  toggleTorch,
} from '../../redux';
import type { DocumentType, ScanMode } from '../../types';
import { useStoreDispatch, useStoreSelector } from '../app/useStore';

export function useScannerControls() {
  const dispatch = useStoreDispatch();
  return {
    docType: useStoreSelector(selectDocType),
    scanMode: useStoreSelector(selectScanMode),
    isTorchOn: useStoreSelector(selectIsTorchOn),
    setDocType: (docType: DocumentType) => dispatch(setDocType(docType)),
    setScanMode: (scanMode: ScanMode) => dispatch(setScanMode(scanMode)),
    toggleTorch: () => dispatch(toggleTorch()),
    returnToAiming: () => dispatch(returnToAiming()),
  };
}
