export type TextSubject = 'passport' | 'card-front';

/** What the camera reads from its frames. */
export type ReaderTarget =
  | { kind: 'barcode' }
  /** Each `captureId` gets a new recognizer, with no state from earlier captures. */
  | { kind: 'text'; subject: TextSubject; captureId: number }
  /** The preview runs, and nothing is read. */
  | { kind: 'none' };

export type CameraFailure = 'no-camera' | 'camera-error';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/** A live preview that fills its parent and focuses where it is tapped. */
export interface ViewfinderProps {
  isActive: boolean;
  isTorchOn: boolean;
  target: ReaderTarget;
  /** Called for every frame in which a PDF417 barcode is decoded. */
  onBarcode(payload: string): void;
  /** Called at most once per recognized frame, with the `captureId` it was taken under. */
  onText(frameText: string, captureId: number): void;
  onFailure(failure: CameraFailure): void;
}
