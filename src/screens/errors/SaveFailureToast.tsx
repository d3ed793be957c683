import { useTranslation } from 'react-i18next';
import { Toast } from '../../components';
import { useIsSaveFailureRecent } from '../../hooks';

export default function SaveFailureToast() {
  const { t } = useTranslation();
  const isVisible = useIsSaveFailureRecent();
  return isVisible ? (
    <Toast message={t('common.storage.saveFailedToast')} />
  ) : null;
}
