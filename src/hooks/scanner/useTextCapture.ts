import { useEffect, useRef, useState } from 'react';
import { TEXT_CAPTURE_TIMEOUT_MS } from '../../constants';
import type { TextCapture } from '../../screening';

interface ActiveCapture<Result> {
  id: number;
  evidence: TextCapture<Result>;
  /** Discards the evidence and restarts the timeout, keeping the recognizer. */
  resetEvidence(): void;
}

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
  const [retryCount, setRetryCount] = useState(0);
  const [captureId, setCaptureId] = useState<number | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const activeRef = useRef<ActiveCapture<Result>>(null);

  useEffect(() => {
    if (createCapture === null) {
      return undefined;
    }
    lastCaptureId += 1;
    const id = lastCaptureId;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const stopCapture = (isTimeout: boolean) => {
      clearTimeout(timeoutId);
      activeRef.current = null;
      setCaptureId(null);
      setHasTimedOut(isTimeout);
    };
    const resetEvidence = () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => stopCapture(true), TEXT_CAPTURE_TIMEOUT_MS);
      activeRef.current = { id, evidence: createCapture(), resetEvidence };
    };

    resetEvidence();
    setCaptureId(id);
    return () => stopCapture(false);
  }, [createCapture, retryCount]);

  function restartCapture() {
    setRetryCount(count => count + 1);
  }

  function handleText(frameText: string, frameCaptureId: number) {
    const active = activeRef.current;
    if (active?.id !== frameCaptureId) {
      return;
    }
    const result = active.evidence.addFrame(frameText);
    if (result !== null) {
      // The caller may discard the result as a duplicate and keep reading.
      active.resetEvidence();
      onResult(result);
    }
  }

  return { captureId, hasTimedOut, handleText, restartCapture };
}
