import { useHardwareBack, useScanResult, type ReaderStatus } from '../../hooks';
import type { Scan } from '../../types';
import DecidedResult from './DecidedResult';
import UndecidedResult from './UndecidedResult';

interface ResultScreenProps {
  scan: Scan;
  readerStatus: ReaderStatus | null;
  onRescan(): void;
}

export default function ResultScreen({
  scan,
  readerStatus,
  onRescan,
}: ResultScreenProps) {
  const result = useScanResult(scan);
  useHardwareBack(result.closeResult);
  return scan.decision === null ? (
    <UndecidedResult scan={scan} result={result} onRescan={onRescan} />
  ) : (
    <DecidedResult scan={scan} result={result} readerStatus={readerStatus} />
  );
}
