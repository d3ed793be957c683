import { useEffect, useRef, useState } from 'react';
import { TEXT_CAPTURE_TIMEOUT_MS } from '../constants';
import type { TextCapture } from '../screening/types';

let lastCaptureId = 0;

/**
 * Runs a text capture while `createCapture` is not null, until it times out. A
 * new `createCapture` identity starts a new capture. Text recognized under
 * another capture's id is discarded, so it cannot be judged as this guest's.
 */
export function useTextCapture<Result>(
  createCapture: (() => TextCapture<Result>) | null,
  onResult: (result: Result) => void,
) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [captureId, setCaptureId] = useState<number | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const activeRef = useRef<{ id: number; capture: TextCapture<Result> }>(null);

  useEffect(() => {
    if (createCapture === null) {
      return undefined;
    }
    lastCaptureId += 1;
    activeRef.current = { id: lastCaptureId, capture: createCapture() };
    setCaptureId(lastCaptureId);

    function stopCapture(isTimeout: boolean) {
      activeRef.current = null;
      setCaptureId(null);
      setHasTimedOut(isTimeout);
    }
    const timeoutId = setTimeout(
      () => stopCapture(true),
      TEXT_CAPTURE_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      stopCapture(false);
    };
  }, [createCapture, attemptCount]);

  function restartCapture() {
    setAttemptCount(count => count + 1);
  }

  function handleText(frameText: string, frameCaptureId: number) {
    if (activeRef.current?.id !== frameCaptureId) {
      return;
    }
    const result = activeRef.current.capture.addFrame(frameText);
    if (result !== null) {
      activeRef.current = null;
      // The caller may discard the result as a duplicate and keep reading.
      restartCapture();
      onResult(result);
    }
  }

  return { captureId, hasTimedOut, handleText, restartCapture };
}
