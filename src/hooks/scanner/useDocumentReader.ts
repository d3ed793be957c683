import {
  selectDocType,
  selectIsAwaitingDocument,
  selectPendingLicense,
} from '../../redux';
import type { ReaderTarget, TextSubject } from '../../types';
import { useBarcodeReader } from './useBarcodeReader';
import { useCardFrontReader } from './useCardFrontReader';
import { usePassportReader } from './usePassportReader';
import { useStoreSelector } from '../app/useStore';

export interface ReaderStatus {
  subject: 'barcode' | TextSubject;
  isDuplicateInView: boolean;
  hasTimedOut: boolean;
  restartCapture(): void;
}

/** Routes the camera's output to the reader for the current step of a scan. */
export function useDocumentReader(
  isCameraActive: boolean,
  canStartScan: boolean,
) {
  const isPassport = useStoreSelector(selectDocType) === 'passport';
  const isCardFront = useStoreSelector(selectPendingLicense) !== null;
  const isAwaitingDocument = useStoreSelector(selectIsAwaitingDocument);
  const isReading = isCameraActive && canStartScan && isAwaitingDocument;

  const barcodeReader = useBarcodeReader(isReading && !isPassport);
  const passportReader = usePassportReader(isReading && isPassport);
  const cardFrontReader = useCardFrontReader(isCameraActive);

  const isText = isCardFront || isPassport;
  const textSubject = isCardFront ? 'card-front' : 'passport';
  const textReader = isCardFront ? cardFrontReader : passportReader;
  const documentReader = isPassport ? passportReader : barcodeReader;

  function getTarget(): ReaderTarget {
    // Barcodes are also decoded behind an undecided result, which keeps the
    // camera session unchanged and tracks whether the card is still in view.
    if (!isText) {
      return { kind: 'barcode' };
    }
    const { captureId } = textReader;
    return captureId === null
      ? { kind: 'none' }
      : { kind: 'text', subject: textSubject, captureId };
  }

  const status: ReaderStatus = {
    subject: isText ? textSubject : 'barcode',
    isDuplicateInView: isReading && documentReader.isDuplicateInView,
    hasTimedOut: textReader.hasTimedOut,
    restartCapture: textReader.restartCapture,
  };

  return {
    status,
    target: getTarget(),
    handleBarcode: barcodeReader.handleBarcode,
    handleText: textReader.handleText,
    resetDuplicateFilter: documentReader.resetFilter,
  };
}
