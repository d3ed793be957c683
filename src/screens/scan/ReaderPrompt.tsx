import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton, ThemedText } from '../../components';
import { useCountdown, type ReaderStatus } from '../../hooks';
import { spacing } from '../../themes';
import TorchButton from './TorchButton';

const NO_READ_HINT_SECONDS = 5;

interface ReaderPromptProps {
  status: ReaderStatus;
}

export default function ReaderPrompt({ status }: ReaderPromptProps) {
  const { t } = useTranslation();
  const isHintDue = useCountdown(NO_READ_HINT_SECONDS) === 0;

  function getPromptText() {
    if (status.hasTimedOut && status.subject !== 'barcode') {
      return t(`scan.timeout.${status.subject}`);
    }
    if (status.isDuplicateInView) {
      return t('scan.duplicate');
    }
    return t(`scan.${isHintDue ? 'hint' : 'instruction'}.${status.subject}`);
  }

  return (
    <View style={styles.prompt}>
      <View style={styles.row}>
        <ThemedText
          aria-live="polite"
          variant="label"
          color={status.hasTimedOut ? 'warningText' : 'text'}
          style={styles.text}
        >
          {getPromptText()}
        </ThemedText>
        <TorchButton />
      </View>
      {status.hasTimedOut && (
        <PillButton
          label={t('common.tryAgain')}
          onPress={status.restartCapture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
