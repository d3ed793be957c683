import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, ThemedText } from '../../components';
import { useRecordCounts, useSettingsActions } from '../../hooks';
import GuardedDeleteDialog from '../pin/GuardedDeleteDialog';
import { formatRecordCounts } from './format-record-counts';

export default function PurgeControls() {
  const { t } = useTranslation();
  const records = formatRecordCounts(t, useRecordCounts());
  const { purgeAllRecords } = useSettingsActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmPurge() {
    setIsConfirming(false);
    purgeAllRecords();
  }

  return (
    <>
      <ThemedText color="secondaryText">
        {t('settings.recordsSummary', { records })}
      </ThemedText>
      <PillButton
        variant="danger"
        label={t('settings.purge.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <GuardedDeleteDialog
          title={t('settings.purge.title')}
          message={t('settings.purge.message', { records })}
          confirmLabel={t('settings.purge.confirm')}
          onConfirm={confirmPurge}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
