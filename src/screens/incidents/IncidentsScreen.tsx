import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionFooter,
  MessagePanel,
  PillButton,
  RecordList,
  ScreenFrame,
  SelectField,
  TitleBar,
} from '../../components';
import { INCIDENT_CATEGORIES } from '../../constants';
import { useFilteredIncidents } from '../../hooks';
import { spacing } from '../../themes';
import type { IncidentCategory, ScreenProps } from '../../types';
import IncidentRow from './IncidentRow';

export default function IncidentsScreen({
  navigation,
}: ScreenProps<'Incidents'>) {
  const { t } = useTranslation();
  const [category, setCategory] = useState<IncidentCategory | null>(null);
  const { incidents, totalCount } = useFilteredIncidents(category);
  const emptyStateKey = totalCount === 0 ? 'empty' : 'noMatches';

  function addIncident() {
    // An active filter could hide the new incident, as if the save had failed.
    setCategory(null);
    navigation.navigate('IncidentForm', {});
  }

  return (
    <ScreenFrame>
      <TitleBar
        title={t('common.screens.incidents')}
        onBack={navigation.goBack}
      />
      {totalCount > 0 && (
        <View style={styles.filter}>
          <SelectField<IncidentCategory | null>
            label={t('incidents.categoryFilter')}
            options={[null, ...INCIDENT_CATEGORIES]}
            getOptionLabel={option =>
              option
                ? t(`common.incidentCategory.${option}`)
                : t('incidents.allCategories')
            }
            value={category}
            onChange={setCategory}
          />
        </View>
      )}
      <RecordList
        key={category}
        records={incidents}
        renderRecord={incident => <IncidentRow incident={incident} />}
        emptyState={
          <MessagePanel
            icon="flag"
            title={t(`incidents.${emptyStateKey}.title`)}
            message={t(`incidents.${emptyStateKey}.message`)}
          />
        }
      />
      <ActionFooter>
        <PillButton label={t('incidents.add')} onPress={addIncident} />
      </ActionFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
