import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  MessagePanel,
  PillButton,
  ScrollBody,
  ThemedText,
} from '../../components';
import {
  useIsPinSet,
  useRetentionConfirmation,
  useSettings,
  useSettingsActions,
  type VenueRules,
} from '../../hooks';
import ShorterRetentionDialog from '../settings/ShorterRetentionDialog';
import MinAgeField from '../venue-rules/MinAgeField';
import RetentionFields from '../venue-rules/RetentionFields';
import {
  toVenueRules,
  toVenueRulesFormValues,
} from '../venue-rules/venue-rules-form';

/** Also shown when stored settings fail to load, so records and a PIN can exist. */
export default function VenueRulesStep() {
  const { t } = useTranslation();
  const settings = useSettings();
  const isPinSet = useIsPinSet();
  const { completeFirstLaunch } = useSettingsActions();
  const form = useForm({ defaultValues: toVenueRulesFormValues(settings) });
  const confirmation = useRetentionConfirmation(() =>
    completeFirstLaunch(getRules()),
  );

  function getRules(): VenueRules {
    const rules = toVenueRules(form.getValues());
    return isPinSet
      ? { ...rules, retentionDays: settings.retentionDays }
      : rules;
  }

  function submitRules() {
    confirmation.requestSave(getRules().retentionDays);
  }

  return (
    <FormProvider {...form}>
      <ScrollBody>
        <MessagePanel
          icon="settings"
          title={t('firstLaunch.rulesTitle')}
          message={t('firstLaunch.rulesIntro')}
        />
        <MinAgeField />
        {isPinSet ? (
          <ThemedText color="secondaryText">
            {t('firstLaunch.retentionNeedsPin')}
          </ThemedText>
        ) : (
          <RetentionFields />
        )}
      </ScrollBody>
      <ActionFooter>
        <PillButton
          label={t('firstLaunch.start')}
          onPress={form.handleSubmit(submitRules)}
        />
      </ActionFooter>
      {confirmation.expiringCounts !== null && (
        <ShorterRetentionDialog
          expiringCounts={confirmation.expiringCounts}
          onConfirm={confirmation.confirmSave}
          onCancel={confirmation.cancelSave}
        />
      )}
    </FormProvider>
  );
}
