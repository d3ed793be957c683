import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, PillButton, ThemedText } from '../../components';
import { useIsPinSet, usePinActions } from '../../hooks';
import PinPrompt from './PinPrompt';

interface GuardedDeleteDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/**
 * Confirms a deletion, then asks for the PIN if one is set. Both steps share one
 * `Dialog`, because iOS cannot present a modal while another is being dismissed.
 */
export default function GuardedDeleteDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: GuardedDeleteDialogProps) {
  const { t } = useTranslation();
  const isPinSet = useIsPinSet();
  const { verifyPin } = usePinActions();
  const [isAskingForPin, setIsAskingForPin] = useState(false);

  return (
    <Dialog
      title={title}
      icon={isAskingForPin ? undefined : 'trash'}
      iconColor="errorText"
      onDismiss={onCancel}
    >
      {isAskingForPin ? (
        <PinPrompt
          label={t('pin.managerPin')}
          submitLabel={confirmLabel}
          submitVariant="danger"
          checkPin={verifyPin}
          onAccepted={onConfirm}
        />
      ) : (
        <>
          <ThemedText color="secondaryText" isCentered>
            {message}
          </ThemedText>
          <PillButton
            variant="danger"
            label={confirmLabel}
            onPress={isPinSet ? () => setIsAskingForPin(true) : onConfirm}
          />
        </>
      )}
      <PillButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
