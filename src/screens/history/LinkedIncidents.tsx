import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components';
import { useLinkedIncidents } from '../../hooks';
import IncidentRow from '../incidents/IncidentRow';

interface LinkedIncidentsProps {
  scanId: string;
}

export default function LinkedIncidents({ scanId }: LinkedIncidentsProps) {
  const { t } = useTranslation();
  const incidents = useLinkedIncidents(scanId);
  if (incidents.length === 0) {
    return null;
  }
  return (
    <>
      <ThemedText role="heading" variant="heading">
        {t('history.detail.linkedIncidents')}
      </ThemedText>
      {incidents.map(incident => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
    </>
  );
}
