import { ScrollView, StyleSheet } from 'react-native';
import { ActionFooter, ScreenFrame, VerdictBanner } from '../../components';
import { useIsAfterFirstFrame, type ScanResult } from '../../hooks';
import { spacing } from '../../themes';
import type { Scan } from '../../types';
import DecisionButtons from './DecisionButtons';
import ResultDetails from './ResultDetails';
import ResultLinks from './ResultLinks';
import ScanCaption from './ScanCaption';

const BLANK_LINE = '\u00a0';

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
  // The banner is painted first, without waiting for the rest to render.
  const isBannerPainted = useIsAfterFirstFrame();

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <VerdictBanner
          scan={scan}
          caption={isBannerPainted ? <ScanCaption scan={scan} /> : BLANK_LINE}
        />
        {isBannerPainted && <ResultDetails scan={scan} onRescan={onRescan} />}
      </ScrollView>
      {isBannerPainted && (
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
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
