import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  IconButton,
  MessagePanel,
  PillButton,
  ScreenFrame,
  ScrollBody,
  TitleBar,
} from '../../components';
import { useCloseScreen, useDeleteScan, useScanById } from '../../hooks';
import type { ScreenProps } from '../../types';
import GuardedDeleteDialog from '../pin/GuardedDeleteDialog';
import LinkedIncidents from './LinkedIncidents';
import ScanSummary from './ScanSummary';

export default function ScanDetailScreen({
  navigation,
  route,
}: ScreenProps<'ScanDetail'>) {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const scan = useScanById(scanId);
  const deleteScan = useDeleteScan();
  const { closeScreen } = useCloseScreen();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  if (scan === undefined) {
    return (
      <ScreenFrame>
        <TitleBar title={t('history.detail.title')} onBack={closeScreen} />
        <ScrollBody isCentered>
          <MessagePanel
            icon="trash"
            title={t('history.missing.title')}
            message={t('history.missing.message')}
          >
            <PillButton
              label={t('history.missing.action')}
              onPress={closeScreen}
            />
          </MessagePanel>
        </ScrollBody>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <TitleBar
        title={t('history.detail.title')}
        onBack={closeScreen}
        action={
          <IconButton
            icon="trash"
            label={t('history.delete.action')}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        }
      />
      <ScrollBody>
        <ScanSummary scan={scan} />
        <LinkedIncidents scanId={scanId} />
      </ScrollBody>
      <ActionFooter>
        <PillButton
          variant="secondary"
          label={t('common.logIncident')}
          onPress={() => navigation.navigate('IncidentForm', { scanId })}
        />
      </ActionFooter>
      {isDeleteDialogOpen && (
        <GuardedDeleteDialog
          title={t('history.delete.title')}
          message={t('history.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            deleteScan(scan);
            closeScreen();
          }}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
