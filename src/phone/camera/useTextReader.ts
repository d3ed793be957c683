import { useMemo } from 'react';
import type { ViewfinderProps } from '../../types';
import type { FrameReader } from './reader-types';
import { createTextReader } from './text-reader';
import { useLatestCallback } from './useLatestCallback';

/**
 * Returns a new reader for each `captureId`, and none for null. A recognizer
 * returns a frame's text during a later frame, so sharing one between captures
 * would deliver one guest's text as the next guest's.
 */
export function useTextReader(
  captureId: number | null,
  onText: ViewfinderProps['onText'],
): FrameReader | undefined {
  const deliverText = useLatestCallback(
    (frameText: string, frameCaptureId: number) => {
      if (frameCaptureId === captureId) {
        onText(frameText, frameCaptureId);
      }
    },
  );

  return useMemo(() => {
    if (captureId === null) {
      return undefined;
    }
    return createTextReader(frameText => deliverText(frameText, captureId));
  }, [captureId, deliverText]);
}
