import { memo, useEffect, useState, type ReactNode } from 'react';
import type { Scan } from '../../types';
import ResultPreview from './ResultPreview';

interface FreezableProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** Keeps its previous `children` while `isFrozen` is true. */
const Freezable = memo(
  ({ children }: FreezableProps) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

interface ResultTransitionProps {
  /** The scan that `children` display, if any. */
  scan: Scan | null;
  children: ReactNode;
}

/**
 * Paints a new scan's banner one frame before `children` update. Unmounting the
 * previous step and mounting Result take several times as long as the banner.
 */
export default function ResultTransition({
  scan,
  children,
}: ResultTransitionProps) {
  const scanId = scan?.id;
  const [paintedScanId, setPaintedScanId] = useState(scanId);
  const isScanNew = scan !== null && scanId !== paintedScanId;

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedScanId(scanId));
    return () => cancelAnimationFrame(frameId);
  }, [scanId]);

  return (
    <>
      <Freezable isFrozen={isScanNew}>{children}</Freezable>
      {isScanNew && <ResultPreview scan={scan} />}
    </>
  );
}
