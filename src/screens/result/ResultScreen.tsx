import type { ReaderStatus } from '../../hooks/useDocumentReader';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useScanResult } from '../../hooks/useScanResult';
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
