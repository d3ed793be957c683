import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useStorageStatus } from '../../hooks';

export default function StorageNotices() {
  const { t } = useTranslation();
  const { hasLoadFailed, hasSaveFailed } = useStorageStatus();
  return (
    <>
      {hasLoadFailed && (
        <Notice
          icon="review"
          title={t('common.storage.loadFailedTitle')}
          message={t('common.storage.loadFailed')}
        />
      )}
      {hasSaveFailed && (
        <Notice
          icon="review"
          title={t('common.storage.saveFailedTitle')}
          message={t('common.storage.saveFailed')}
        />
      )}
    </>
  );
}
