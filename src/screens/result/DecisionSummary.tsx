import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatAge,
  formatDecision,
  formatHolderName,
  TextButton,
  ThemedText,
} from '../../components';
import type { Scan } from '../../types';

interface DecisionSummaryProps {
  scan: Scan;
  isDisabled: boolean;
  onUndo(): void;
}

/** Has no verdict color, so it cannot be mistaken for the next guest's result. */
export default function DecisionSummary({
  scan,
  isDisabled,
  onUndo,
}: DecisionSummaryProps) {
  const { t } = useTranslation();
  const details = [
    formatHolderName(scan, t),
    formatAge(scan, t),
    t(`common.verdict.${scan.verdict}`),
  ];
  return (
    <View>
      <View style={styles.row}>
        <ThemedText role="heading" variant="title" style={styles.decision}>
          {formatDecision(scan, t)}
        </ThemedText>
        <TextButton
          icon="back"
          color="text"
          label={t('result.undo')}
          isDisabled={isDisabled}
          onPress={onUndo}
        />
      </View>
      <ThemedText color="secondaryText">{details.join(' · ')}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  decision: { flexShrink: 1 },
});
