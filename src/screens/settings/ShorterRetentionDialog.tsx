import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../hooks';
import GuardedDeleteDialog from '../pin/GuardedDeleteDialog';
import { formatRecordCounts } from './format-record-counts';

interface ShorterRetentionDialogProps {
  expiringCounts: RecordCounts;
  onConfirm(): void;
  onCancel(): void;
}

export default function ShorterRetentionDialog({
  expiringCounts,
  ...dialogProps
}: ShorterRetentionDialogProps) {
  const { t } = useTranslation();
  return (
    <GuardedDeleteDialog
      title={t('settings.shorterRetention.title')}
      message={t('settings.shorterRetention.message', {
        records: formatRecordCounts(t, expiringCounts),
      })}
      confirmLabel={t('settings.shorterRetention.confirm')}
      {...dialogProps}
    />
  );
}
