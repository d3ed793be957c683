import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useFutureScanTime, useTimeFormat } from '../../hooks';

export default function ClockWarning() {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const futureScanTime = useFutureScanTime();
  if (futureScanTime === null) {
    return null;
  }
  return (
    <Notice
      icon="clock"
      title={t('scan.clockWarningTitle')}
      message={t('scan.clockWarning', { time: formatDateTime(futureScanTime) })}
    />
  );
}
