import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  ActionFooter,
  IconButton,
  Notice,
  PillButton,
  ScreenFrame,
  ScrollBody,
  ThemedText,
  TitleBar,
  UnsavedChangesGuard,
} from '../../components';
import { useIncidentForm } from '../../hooks';
import type { ScreenProps } from '../../types';
import GuardedDeleteDialog from '../pin/GuardedDeleteDialog';
import IncidentDetailFields from './IncidentDetailFields';
import LinkedScanField from './LinkedScanField';

export default function IncidentFormScreen({
  navigation,
  route,
}: ScreenProps<'IncidentForm'>) {
  const { t } = useTranslation();
  const form = useIncidentForm(route.params);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const isEditing = route.params.incidentId !== undefined;
  const canDelete = isEditing && !form.isIncidentMissing;

  function openDeleteDialog() {
    Keyboard.dismiss();
    setIsDeleteDialogOpen(true);
  }

  return (
    <ScreenFrame>
      <TitleBar
        title={t(`incidents.form.${isEditing ? 'editTitle' : 'newTitle'}`)}
        onBack={navigation.goBack}
        action={
          canDelete && (
            <IconButton
              icon="trash"
              label={t('incidents.delete.action')}
              onPress={openDeleteDialog}
            />
          )
        }
      />
      <ScrollBody>
        {form.isIncidentMissing && (
          <Notice
            icon="review"
            title={t('incidents.missing.title')}
            message={t('incidents.missing.message')}
          />
        )}
        <IncidentDetailFields fields={form.fields} />
        <LinkedScanField
          scanId={form.fields.scanId.field.value}
          onChange={form.fields.scanId.field.onChange}
        />
      </ScrollBody>
      <ActionFooter>
        {form.isSubmitRejected && (
          <ThemedText variant="control" color="errorText" isCentered>
            {t('incidents.errors.notSaved')}
          </ThemedText>
        )}
        <PillButton
          label={t('common.save')}
          isBusy={form.isSaved}
          onPress={form.submitForm}
        />
      </ActionFooter>
      {canDelete && isDeleteDialogOpen && (
        <GuardedDeleteDialog
          title={t('incidents.delete.title')}
          message={t('incidents.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={form.deleteStoredIncident}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges}
        title={t('incidents.discard.title')}
        message={t('incidents.discard.message')}
        confirmLabel={t('incidents.discard.confirm')}
        cancelLabel={t('incidents.discard.cancel')}
      />
    </ScreenFrame>
  );
}
