import { useIsFocused } from '@react-navigation/native';
import { ActionFooter } from '../../components';
import type { ReaderStatus, ScanResult } from '../../hooks';
import type { Scan } from '../../types';
import CameraOverlay from '../scan/CameraOverlay';
import DecisionSummary from './DecisionSummary';
import ResultLinks from './ResultLinks';
import ReturnCountdown from './ReturnCountdown';

interface DecidedResultProps {
  scan: Scan;
  result: ScanResult;
  readerStatus: ReaderStatus | null;
}

/** The last decision, above a viewfinder that already reads the next document. */
export default function DecidedResult({
  scan,
  result,
  readerStatus,
}: DecidedResultProps) {
  const isFocused = useIsFocused();
  return (
    <CameraOverlay
      readerStatus={readerStatus}
      header={
        <DecisionSummary
          scan={scan}
          isDisabled={result.isInputLocked}
          onUndo={() => result.setDecision(null)}
        />
      }
      footer={
        <ActionFooter>
          {isFocused && <ReturnCountdown onElapsed={result.closeResult} />}
          <ResultLinks
            scanId={scan.id}
            isDisabled={result.isInputLocked}
            onScanNext={result.closeResult}
          />
        </ActionFooter>
      }
    />
  );
}
