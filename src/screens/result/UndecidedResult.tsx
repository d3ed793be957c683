import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionFooter, ScreenFrame, VerdictBanner } from '../../components';
import { useScanNumber, useTimeFormat, type ScanResult } from '../../hooks';
import type { Scan } from '../../types';
import DecisionButtons from './DecisionButtons';
import { resultStyles } from './result-styles';
import ResultDetails from './ResultDetails';
import ResultLinks from './ResultLinks';

interface UndecidedResultProps {
  scan: Scan;
  result: ScanResult;
  onRescan(): void;
}

export default function UndecidedResult({
  scan,
  result,
  onRescan,
}: UndecidedResultProps) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const scanNumber = useScanNumber(scan);
  const caption = t('result.scanLabel', {
    number: scanNumber,
    time: formatTime(scan.scannedAt),
  });

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={resultStyles.content}>
        <VerdictBanner scan={scan} caption={caption} />
        <ResultDetails scan={scan} onRescan={onRescan} />
      </ScrollView>
      <ActionFooter>
        <ResultLinks
          scanId={scan.id}
          isDisabled={result.isInputLocked}
          onScanNext={result.closeResult}
        />
        <DecisionButtons
          verdict={scan.verdict}
          isDisabled={result.isInputLocked}
          onDecide={result.setDecision}
        />
      </ActionFooter>
    </ScreenFrame>
  );
}
