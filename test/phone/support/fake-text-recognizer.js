function createLine(lineText, index) {
  const top = index * 30;
  return {
    lineText,
    lineCornerPoints: [
      { x: 0, y: top },
      { x: 400, y: top },
      { x: 400, y: top + 20 },
      { x: 0, y: top + 20 },
    ],
  };
}

/**
 * Behaves like HybridTextRecognizer.kt and .swift: `scanFrame` starts a
 * background recognition unless one is running or the frame is skipped, and
 * returns the last finished result. The published library never clears that
 * result. With `isPatched`, returning it clears it.
 */
export function createFakeTextRecognizer({ isPatched }) {
  let frameSkipThreshold = 3;
  let frameCount = 0;
  let pendingText = null;
  let lastResult;

  return {
    configure(config) {
      frameSkipThreshold = config.frameSkipThreshold;
    },

    scanFrame(scene) {
      frameCount += 1;
      if (frameCount % frameSkipThreshold === 0 && pendingText === null) {
        pendingText = scene.text ?? '';
      }
      const result = lastResult;
      if (isPatched) {
        lastResult = undefined;
      }
      return result;
    },

    finishRecognition() {
      if (pendingText === null) {
        return;
      }
      const lines = pendingText.split('\n').filter(Boolean).map(createLine);
      lastResult = { resultText: pendingText, blocks: [{ lines }] };
      pendingText = null;
    },
  };
}
