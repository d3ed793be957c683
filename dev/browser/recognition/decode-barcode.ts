import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { drawFrame } from './draw-frame';

// ZXing reads PDF417 only within about 3 degrees of level.
const RETRY_ANGLES_DEGREES = [0, 4, -4, 8, -8, 12, -12, 16, -16];
const MAX_FRAME_SIZE_PX = 2560;

// Tried first, so that a tilted card held in view is read at the full frame rate.
let lastDecodedAngleDegrees = 0;

prepareZXingModule({
  overrides: { locateFile: () => wasmUrl },
  fireImmediately: true,
});

export async function decodeBarcode(
  frame: ImageBitmap,
): Promise<string | null> {
  const sizePx = Math.min(
    Math.max(frame.width, frame.height),
    MAX_FRAME_SIZE_PX,
  );
  const angles = new Set([lastDecodedAngleDegrees, ...RETRY_ANGLES_DEGREES]);
  for (const angleDegrees of angles) {
    const context = drawFrame(frame, sizePx, angleDegrees);
    const { width, height } = context.canvas;
    const [barcode] = await readBarcodes(
      context.getImageData(0, 0, width, height),
      // The default `textMode` spells out control characters.
      { formats: ['PDF417'], textMode: 'Plain', maxNumberOfSymbols: 1 },
    );
    if (barcode) {
      lastDecodedAngleDegrees = angleDegrees;
      return barcode.text;
    }
  }
  return null;
}
