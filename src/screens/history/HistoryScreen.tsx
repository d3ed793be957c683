import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, TitleBar } from '../../components';
import type { Scan, ScreenProps } from '../../types';
import FilterableScanList from './FilterableScanList';

export default function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const openScan = useCallback(
    (scan: Scan) => navigation.navigate('ScanDetail', { scanId: scan.id }),
    [navigation],
  );
  return (
    <ScreenFrame>
      <TitleBar
        title={t('common.screens.history')}
        onBack={navigation.goBack}
      />
      <FilterableScanList onSelectScan={openScan} />
    </ScreenFrame>
  );
}
