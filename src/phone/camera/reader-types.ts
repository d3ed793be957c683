import type { CameraOutput, Frame } from 'react-native-vision-camera';

/** A worklet that reads `frame` synchronously and does not dispose it. */
export type FrameReader = (frame: Frame) => void;

/** Reads either through outputs of its own or from the shared frame output. */
export interface BarcodeReader {
  outputs: CameraOutput[];
  readFrame?: FrameReader;
}
