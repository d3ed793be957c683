import { NitroModules } from 'react-native-nitro-modules';
import type {
  TextRecognitionConfig,
  TextRecognizer,
} from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameReader } from './reader-types';
import { joinInReadingOrder, type RecognizedLine } from './reading-order';

const RECOGNIZER_CONFIG: TextRecognitionConfig = {
  language: 'latin',
  // The recognizer already skips the frames that arrive while it is busy.
  frameSkipThreshold: 1,
  useLightweightMode: false,
};

/** Creates a native recognizer, and calls `onFrameText` once per recognized frame. */
export function createTextReader(
  onFrameText: (frameText: string) => void,
): FrameReader {
  // The package exports only a hook, which would start ML Kit in Quick Scan too.
  const recognizer =
    NitroModules.createHybridObject<TextRecognizer>('TextRecognizer');
  recognizer.configure(RECOGNIZER_CONFIG);

  function deliverLines(lines: RecognizedLine[]) {
    onFrameText(joinInReadingOrder(lines));
  }

  return frame => {
    'worklet';
    const buffer = frame.getNativeBuffer();
    try {
      // Copies the pixels, and returns the result of an earlier frame if one has
      // finished. The patch in patches/ makes it return each result only once.
      const result = recognizer.scanFrame(buffer.pointer, frame.orientation);
      if (result?.resultText) {
        const lines = result.blocks
          .flatMap(block => block.lines)
          .map(line => ({
            text: line.lineText,
            corners: line.lineCornerPoints,
          }));
        scheduleOnRN(deliverLines, lines);
      }
    } finally {
      buffer.release();
    }
  };
}
