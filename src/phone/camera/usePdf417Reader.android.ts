import { useMemo } from 'react';
import {
  useBarcodeScanner,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { scheduleOnRN } from 'react-native-worklets';
import type { BarcodeReader, FrameReader } from './reader-types';

// An inline array would recreate the native scanner on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['pdf-417'];

function getPayload({ rawValue, rawBytes }: Barcode): string | undefined {
  'worklet';
  if (rawValue) {
    return rawValue;
  }
  // ML Kit has no `rawValue` unless the bytes are UTF-8. AAMVA uses ISO 8859-1.
  return rawBytes && String.fromCharCode(...new Uint8Array(rawBytes));
}

/**
 * Runs ML Kit on the shared frame output. The scanner's own output would be a
 * second analysis stream, which not every Android camera supports.
 */
export function usePdf417Reader(
  onPayload: (payload: string) => void,
): BarcodeReader {
  const scanner = useBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });

  return useMemo(() => {
    const readFrame: FrameReader = frame => {
      'worklet';
      for (const barcode of scanner.scanCodes(frame)) {
        const payload = getPayload(barcode);
        if (payload) {
          scheduleOnRN(onPayload, payload);
        }
      }
    };
    return { outputs: [], readFrame };
  }, [scanner, onPayload]);
}
