import { useEffect, useEffectEvent, type CSSProperties } from 'react';
import type { ViewfinderProps } from '../../../src/types';
import { getSimulator, useSimulatorState } from '../simulator/simulator-access';
import FeedPreview from './FeedPreview';

const FRAME_INTERVAL_MS = 200;

export default function BrowserViewfinder({
  isActive,
  isTorchOn,
  target,
  onBarcode,
  onText,
  onFailure,
}: ViewfinderProps) {
  const feed = useSimulatorState(state => state.feed);
  const cameraState = useSimulatorState(state => state.switches.cameraState);
  const isRunning = isActive && cameraState === 'granted';
  const targetKind = target.kind;
  const captureId = target.kind === 'text' ? target.captureId : null;

  const emitBarcode = useEffectEvent(onBarcode);
  const emitText = useEffectEvent(onText);
  const emitFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (cameraState === 'no-camera' || cameraState === 'camera-error') {
      emitFailure(cameraState);
    }
  }, [cameraState]);

  useEffect(() => {
    if (!isRunning || !feed || targetKind === 'none') {
      return;
    }
    let isCancelled = false;
    let timeoutId: number | undefined;

    // Reads the feed and not the preview, so the layout cannot affect the result.
    const readNextFrame = async () => {
      const nextFrameTimeMs = performance.now() + FRAME_INTERVAL_MS;
      const text = await getSimulator().readFrame(targetKind, feed.source);
      if (isCancelled) {
        return;
      }
      timeoutId = window.setTimeout(
        readNextFrame,
        nextFrameTimeMs - performance.now(),
      );
      if (text === null) {
        return;
      }
      if (captureId === null) {
        emitBarcode(text);
      } else {
        emitText(text, captureId);
      }
    };

    readNextFrame();
    return () => {
      isCancelled = true;
      window.clearTimeout(timeoutId);
    };
  }, [isRunning, feed, targetKind, captureId]);

  return (
    <div
      data-testid="browser-viewfinder"
      data-active={isActive}
      data-torch={isTorchOn}
      data-target={targetKind}
      style={isTorchOn ? styles.torchOn : styles.torchOff}
    >
      {isRunning && feed && <FeedPreview feed={feed} />}
    </div>
  );
}

const container: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
};

const styles = {
  torchOff: { ...container, background: '#161616' },
  torchOn: { ...container, background: 'radial-gradient(#5a574e, #161616)' },
};
