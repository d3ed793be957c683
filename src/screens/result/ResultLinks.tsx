import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components';

interface ResultLinksProps {
  scanId: string;
  isDisabled: boolean;
  onScanNext(): void;
}

export default function ResultLinks({
  scanId,
  isDisabled,
  onScanNext,
}: ResultLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <TextButton
        icon="flag"
        color="text"
        label={t('common.logIncident')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('IncidentForm', { scanId })}
      />
      <TextButton
        icon="camera"
        color="text"
        label={t('result.scanNext')}
        isDisabled={isDisabled}
        onPress={onScanNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
