import { useCallback } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { BarcodeReader } from './reader-types';

// An inline array would recreate the output on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['pdf-417'];

/** Uses AVFoundation's reader, so that Quick Scan does not run ML Kit. */
export function usePdf417Reader(
  onPayload: (payload: string) => void,
): BarcodeReader {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onPayload(value);
        }
      }
    },
    [onPayload],
  );

  const output = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
  return { outputs: [output] };
}
