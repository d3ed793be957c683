import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow, ThemedText } from '../../components';
import { useNightStatus } from '../../hooks';
import { formatCalendarDate } from '../../i18n';
import { MIN_TOUCH_SIZE } from '../../themes';
import TrialChip from '../billing/TrialChip';
import ClockWarning from '../errors/ClockWarning';
import StorageNotices from '../errors/StorageNotices';

export default function NightStatus() {
  const { t } = useTranslation();
  const { today, minAge, latestBirthDate, admittedCount, deniedCount } =
    useNightStatus();
  return (
    <>
      <ClockWarning />
      <StorageNotices />
      <View>
        <View style={styles.dateRow}>
          <ThemedText role="heading" variant="title">
            {formatCalendarDate(today)}
          </ThemedText>
          <TrialChip />
        </View>
        <DetailRow
          label={t('scan.bornBy', { minAge })}
          value={formatCalendarDate(latestBirthDate)}
        />
        <DetailRow
          label={t('scan.tonight')}
          value={t('scan.counts', { admittedCount, deniedCount })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
