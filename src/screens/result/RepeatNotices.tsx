import { useTranslation } from 'react-i18next';
import { formatDecision, Notice } from '../../components';
import { useTimeFormat } from '../../hooks';
import type { Incident, Scan } from '../../types';

interface RepeatNoticesProps {
  previousScan: Scan | null;
  incidents: Incident[];
}

export default function RepeatNotices({
  previousScan,
  incidents,
}: RepeatNoticesProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useTimeFormat();
  const incidentLines = incidents.map(
    ({ category, occurredAt }) =>
      `${t(`common.incidentCategory.${category}`)} · ${formatDateTime(occurredAt)}`,
  );
  return (
    <>
      {previousScan && (
        <Notice
          icon="repeat"
          title={t('result.repeat.seenTitle')}
          message={`${formatTime(previousScan.scannedAt)} · ${formatDecision(previousScan, t)}`}
        />
      )}
      {incidentLines.length > 0 && (
        <Notice
          icon="flag"
          title={t('result.repeat.incidentTitle')}
          message={incidentLines.join('\n')}
        />
      )}
    </>
  );
}
