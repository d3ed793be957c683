import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  FieldFrame,
  FullScreenModal,
  PillButton,
  TextButton,
} from '../../components';
import { useScanById } from '../../hooks';
import type { Scan } from '../../types';
import FilterableScanList from '../history/FilterableScanList';
import ScanRow from '../history/ScanRow';

interface LinkedScanFieldProps {
  scanId: string | null;
  onChange(scanId: string | null): void;
}

export default function LinkedScanField({
  scanId,
  onChange,
}: LinkedScanFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkedScan = useScanById(scanId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isScanMissing = scanId !== null && linkedScan === undefined;

  function openScan(scan: Scan) {
    navigation.navigate('ScanDetail', { scanId: scan.id });
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function linkScan(scan: Scan) {
    setIsPickerOpen(false);
    onChange(scan.id);
  }

  return (
    <FieldFrame
      label={t('incidents.link.label')}
      hint={isScanMissing ? t('incidents.link.scanMissing') : undefined}
    >
      {linkedScan ? (
        <>
          <ScanRow scan={linkedScan} onPress={openScan} />
          <View style={styles.actions}>
            <TextButton
              icon="search"
              label={t('incidents.link.change')}
              onPress={openPicker}
            />
            <TextButton
              icon="close"
              label={t('incidents.link.remove')}
              onPress={() => onChange(null)}
            />
          </View>
        </>
      ) : (
        <PillButton
          variant="secondary"
          label={t('incidents.link.choose')}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <FullScreenModal
          title={t('incidents.link.choose')}
          onClose={() => setIsPickerOpen(false)}
        >
          <FilterableScanList onSelectScan={linkScan} />
        </FullScreenModal>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
