import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  ActionFooter,
  MessagePanel,
  PillButton,
  ScrollBody,
  ThemedText,
} from '../../components';
import {
  useIsPinSet,
  useSettings,
  useSettingsActions,
  type RecordCounts,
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
  const { completeFirstLaunch, previewRetentionChange } = useSettingsActions();
  const form = useForm({ defaultValues: toVenueRulesFormValues(settings) });
  const [expiringCounts, setExpiringCounts] = useState<RecordCounts | null>(
    null,
  );

  function getRules(): VenueRules {
    const rules = toVenueRules(form.getValues());
    return isPinSet
      ? { ...rules, retentionDays: settings.retentionDays }
      : rules;
  }

  function submitRules() {
    Keyboard.dismiss();
    const rules = getRules();
    const counts = previewRetentionChange(rules.retentionDays);
    if (counts === null) {
      completeFirstLaunch(rules);
    } else {
      setExpiringCounts(counts);
    }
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
      {expiringCounts !== null && (
        <ShorterRetentionDialog
          expiringCounts={expiringCounts}
          onConfirm={() => completeFirstLaunch(getRules())}
          onCancel={() => setExpiringCounts(null)}
        />
      )}
    </FormProvider>
  );
}
