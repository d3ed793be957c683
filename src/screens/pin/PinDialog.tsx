import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, PillButton } from '../../components';

interface PinDialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Has no icon, so that the field fits above the keyboard on a small phone. */
export default function PinDialog({
  title,
  onClose,
  children,
}: PinDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onDismiss={onClose}>
      {children}
      <PillButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}
