import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, ThemedText } from '../../components';
import { DOCUMENT_TYPES, SCAN_MODES } from '../../constants';
import { useScannerControls } from '../../hooks';
import { spacing } from '../../themes';

export default function ScanToggles() {
  const { t } = useTranslation();
  const { docType, setDocType, scanMode, setScanMode } = useScannerControls();
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('scan.docTypeToggle')}
        options={DOCUMENT_TYPES}
        getOptionLabel={option => t(`common.docType.${option}`)}
        value={docType}
        onChange={setDocType}
        style={styles.toggle}
      />
      {docType === 'dl' ? (
        <SegmentedControl
          label={t('scan.modeToggle')}
          options={SCAN_MODES}
          getOptionLabel={option => t(`common.mode.${option}`)}
          value={scanMode}
          onChange={setScanMode}
          style={styles.toggle}
        />
      ) : (
        <ThemedText
          variant="caption"
          color="secondaryText"
          isCentered
          style={styles.note}
        >
          {t('scan.deepIsForLicenses')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  toggle: { flexGrow: 1 },
  note: { flexGrow: 1, flexBasis: 104 },
});
