import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog, PillButton } from '../../components';
import { spacing } from '../../themes';
import type { Decision, Verdict } from '../../types';

interface DecisionButtonsProps {
  verdict: Verdict;
  isDisabled: boolean;
  onDecide(decision: Decision): void;
}

export default function DecisionButtons({
  verdict,
  isDisabled,
  onDecide,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const [isConfirmingOverride, setIsConfirmingOverride] = useState(false);

  function handleAdmit() {
    if (verdict === 'fail') {
      setIsConfirmingOverride(true);
    } else {
      onDecide('admitted');
    }
  }

  // Only the button that agrees with the verdict is filled, so a FAIL shows no green.
  return (
    <View testID="decision-buttons" style={styles.row}>
      <PillButton
        isLarge
        variant={verdict === 'fail' ? 'danger' : 'secondary'}
        label={t('result.deny')}
        isDisabled={isDisabled}
        onPress={() => onDecide('denied')}
        style={styles.button}
      />
      <PillButton
        isLarge
        variant={verdict === 'pass' ? 'primary' : 'secondary'}
        label={t('result.admit')}
        isDisabled={isDisabled}
        onPress={handleAdmit}
        style={styles.button}
      />
      {isConfirmingOverride && (
        <ConfirmDialog
          icon="fail"
          title={t('result.override.title')}
          message={t('result.override.message')}
          confirmLabel={t('result.override.confirm')}
          onConfirm={() => onDecide('admitted')}
          onCancel={() => setIsConfirmingOverride(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
