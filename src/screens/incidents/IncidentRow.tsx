import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatHolderName, ListCard, ThemedText } from '../../components';
import { useScanById, useTimeFormat } from '../../hooks';
import type { Incident } from '../../types';

interface IncidentRowProps {
  incident: Incident;
}

export default function IncidentRow({ incident }: IncidentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const linkedScan = useScanById(incident.scanId);
  const notesPreview = incident.notes.replace(/\s+/g, ' ').trim();
  return (
    <ListCard
      stripeColor="review"
      time={incident.occurredAt}
      formatTime={formatTime}
      onPress={() =>
        navigation.navigate('IncidentForm', { incidentId: incident.id })
      }
      testID="incident-row"
    >
      <ThemedText variant="label">
        {t(`common.incidentCategory.${incident.category}`)}
      </ThemedText>
      {notesPreview !== '' && (
        <ThemedText color="secondaryText" numberOfLines={2}>
          {notesPreview}
        </ThemedText>
      )}
      {linkedScan && (
        <ThemedText variant="caption" color="accentText" numberOfLines={2}>
          {t('incidents.linkedTo', { name: formatHolderName(linkedScan, t) })}
        </ThemedText>
      )}
    </ListCard>
  );
}
