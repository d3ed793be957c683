import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameReader } from './reader-types';

// A single frame can fail harmlessly, such as while the session stops.
const MAX_FAILED_FRAME_COUNT = 30;

/** Returns the `onFrame` worklet, which disposes every frame it receives. */
export function createFrameHandler(
  readFrame: FrameReader,
  onRepeatedFailure: () => void,
): (frame: Frame) => void {
  let failedFrameCount = 0;

  function countFailedFrame() {
    failedFrameCount += 1;
    if (failedFrameCount === MAX_FAILED_FRAME_COUNT) {
      onRepeatedFailure();
    }
  }

  return frame => {
    'worklet';
    try {
      readFrame(frame);
    } catch (error) {
      scheduleOnRN(countFailedFrame);
      // VisionCamera catches and logs it.
      throw error;
    } finally {
      frame.dispose();
    }
  };
}
