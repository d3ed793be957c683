import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionFooter, PillButton } from '../../components';
import {
  useSettingsActions,
  useStorageStatus,
  type RecordCounts,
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
  const { previewRetentionChange, saveVenueSettings } = useSettingsActions();
  const [expiringCounts, setExpiringCounts] = useState<RecordCounts | null>(
    null,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { hasSaveFailed } = useStorageStatus();
  const isSaved = hasSubmitted && !hasSaveFailed && !formState.isDirty;

  function saveForm() {
    const settings = toVenueSettings(getValues());
    saveVenueSettings(settings);
    reset(toSettingsFormValues(settings));
    setExpiringCounts(null);
    setHasSubmitted(true);
  }

  function requestSave(values: SettingsFormValues) {
    Keyboard.dismiss();
    const counts = previewRetentionChange(
      toVenueSettings(values).retentionDays,
    );
    if (counts === null) {
      saveForm();
    } else {
      setExpiringCounts(counts);
    }
  }

  return (
    <ActionFooter>
      <PillButton
        label={isSaved ? t('settings.saved') : t('common.save')}
        variant={formState.isDirty ? 'primary' : 'secondary'}
        isDisabled={!formState.isDirty}
        onPress={handleSubmit(requestSave)}
      />
      {expiringCounts !== null && (
        <ShorterRetentionDialog
          expiringCounts={expiringCounts}
          onConfirm={saveForm}
          onCancel={() => setExpiringCounts(null)}
        />
      )}
    </ActionFooter>
  );
}
