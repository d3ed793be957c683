import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, TitleBar, UnsavedChangesGuard } from '../../components';
import { useSettings, useSettingsLock } from '../../hooks';
import type { ScreenProps } from '../../types';
import LockedSettings from './LockedSettings';
import { toSettingsFormValues } from './settings-form';
import UnlockedSettings from './UnlockedSettings';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { isLocked, unlockSettings } = useSettingsLock();
  // The form lives above the lock, so unsaved edits survive a relock.
  const form = useForm({ defaultValues: toSettingsFormValues(settings) });

  return (
    <ScreenFrame>
      <TitleBar
        title={t('common.screens.settings')}
        onBack={navigation.goBack}
      />
      <FormProvider {...form}>
        {isLocked ? (
          <LockedSettings onUnlock={unlockSettings} />
        ) : (
          <UnlockedSettings />
        )}
      </FormProvider>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        title={t('settings.discard.title')}
        message={t('settings.discard.message')}
        confirmLabel={t('settings.discard.confirm')}
        cancelLabel={t('settings.discard.cancel')}
      />
    </ScreenFrame>
  );
}
