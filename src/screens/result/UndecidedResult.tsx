import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import {
  ActionFooter,
  DocumentCard,
  FlagList,
  formatAge,
  ScreenFrame,
  TextButton,
  VerdictBanner,
} from '../../components';
import type { ScanResult } from '../../hooks/useScanResult';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../themes';
import type { Scan } from '../../types';
import ClockWarning from '../errors/ClockWarning';
import DecisionButtons from './DecisionButtons';
import RepeatNotices from './RepeatNotices';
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

  const announcement = [
    t(`common.verdict.${scan.verdict}`),
    formatAge(scan, t),
    ...scan.flags.map(flag => t(`common.flag.${flag.code}`)),
    ...(result.repeatNotice ? [t('result.repeat.seenTitle')] : []),
  ].join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <VerdictBanner
          scan={scan}
          caption={t('result.scanLabel', {
            number: result.scanNumber,
            time: formatTime(scan.scannedAt),
          })}
        />
        <ClockWarning />
        {result.repeatNotice && <RepeatNotices {...result.repeatNotice} />}
        <FlagList scan={scan} />
        <DocumentCard scan={scan} />
        {scan.flags.length > 0 && (
          <TextButton
            icon="repeat"
            label={t('result.rescan')}
            onPress={onRescan}
          />
        )}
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

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
