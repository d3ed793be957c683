import { createWorker, OEM } from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import { drawFrame } from './draw-frame';

// Consecutive frames differ in scale, as a hand-held camera's do. Identical
// frames would repeat a misread, which the app takes as confirmation.
const FRAME_SIZES_PX = [1200, 1100, 1300, 1600];
let frameCount = 0;

// Loads with the page, so that the first capture does not wait for it.
const tesseractPromise = createWorker(
  'eng',
  OEM.LSTM_ONLY,
  {
    corePath,
    workerPath,
    workerBlobURL: false,
    langPath: self.location.origin,
    cacheMethod: 'none',
  },
  // Skips the second pass for white-on-black text, which doubles the time.
  'tessedit_do_invert 0',
);

export async function recognizeText(
  frame: ImageBitmap,
): Promise<string | null> {
  const sizePx = FRAME_SIZES_PX[frameCount % FRAME_SIZES_PX.length];
  frameCount += 1;
  const tesseract = await tesseractPromise;
  const { data } = await tesseract.recognize(drawFrame(frame, sizePx).canvas);
  return data.text || null;
}
