import { useTranslation } from 'react-i18next';
import PillButton from '../buttons/PillButton';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';
import Dialog from './Dialog';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive or risky action. */
export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      icon={icon}
      iconColor="errorText"
      onDismiss={onCancel}
    >
      <ThemedText color="secondaryText" isCentered>
        {message}
      </ThemedText>
      <PillButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <PillButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
