import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFooter, PillButton } from '../../components';
import {
  useRetentionConfirmation,
  useSettingsActions,
  useStorageStatus,
} from '../../hooks';
import {
  toSettingsFormValues,
  toVenueSettings,
  type SettingsFormValues,
} from './settings-form';
import ShorterRetentionDialog from './ShorterRetentionDialog';

/** Saves the settings form, after a confirmation if that would delete records. */
export default function SaveFooter() {
  const { t } = useTranslation();
  const { formState, getValues, handleSubmit, reset } =
    useFormContext<SettingsFormValues>();
  const { saveVenueSettings } = useSettingsActions();
  const confirmation = useRetentionConfirmation(saveForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { hasSaveFailed } = useStorageStatus();
  const isSaved = hasSubmitted && !hasSaveFailed && !formState.isDirty;

  function saveForm() {
    const settings = toVenueSettings(getValues());
    saveVenueSettings(settings);
    reset(toSettingsFormValues(settings));
    setHasSubmitted(true);
  }

  function submitForm(values: SettingsFormValues) {
    confirmation.requestSave(toVenueSettings(values).retentionDays);
  }

  return (
    <ActionFooter>
      <PillButton
        label={isSaved ? t('settings.saved') : t('common.save')}
        variant={formState.isDirty ? 'primary' : 'secondary'}
        isDisabled={!formState.isDirty}
        onPress={handleSubmit(submitForm)}
      />
      {confirmation.expiringCounts !== null && (
        <ShorterRetentionDialog
          expiringCounts={confirmation.expiringCounts}
          onConfirm={confirmation.confirmSave}
          onCancel={confirmation.cancelSave}
        />
      )}
    </ActionFooter>
  );
}
