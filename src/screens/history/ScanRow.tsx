import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  formatAge,
  formatDecision,
  formatHolderName,
  ListCard,
  ThemedText,
} from '../../components';
import { useTimeFormat } from '../../hooks';
import { spacing, type ColorName } from '../../themes';
import type { Scan, Verdict } from '../../types';

const BADGE_COLORS: Record<Verdict, ColorName> = {
  pass: 'accentText',
  fail: 'errorText',
  review: 'warningText',
};

interface ScanRowProps {
  scan: Scan;
  onPress(scan: Scan): void;
}

function ScanRow({ scan, onPress }: ScanRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const summary = [
    formatAge(scan, t),
    t(`common.docType.${scan.docType}`),
    ...scan.flags.map(flag => t(`common.flag.${flag.code}`)),
  ].join(' · ');
  return (
    <ListCard
      stripeColor={scan.verdict}
      time={scan.scannedAt}
      formatTime={formatTime}
      onPress={() => onPress(scan)}
      testID="scan-row"
    >
      <ThemedText variant="label">{formatHolderName(scan, t)}</ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {summary}
      </ThemedText>
      <View style={styles.outcome}>
        <Badge
          icon={scan.verdict}
          label={t(`common.verdict.${scan.verdict}`)}
          color={BADGE_COLORS[scan.verdict]}
        />
        <ThemedText variant="caption" style={styles.decision}>
          {formatDecision(scan, t)}
        </ThemedText>
      </View>
    </ListCard>
  );
}

export default memo(ScanRow);

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  decision: { flexShrink: 1 },
});
