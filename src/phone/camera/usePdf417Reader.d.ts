import type { BarcodeReader } from './reader-types';

/** Reads PDF417 barcodes. `onPayload` must have a stable identity. */
export function usePdf417Reader(
  onPayload: (payload: string) => void,
): BarcodeReader;
