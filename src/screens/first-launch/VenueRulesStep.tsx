import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  MessagePanel,
  PillButton,
  ScrollBody,
} from '../../components';
import { useFirstLaunch, useSettings } from '../../hooks';
import VenueRulesFields from '../venue-rules/VenueRulesFields';
import {
  toVenueRules,
  toVenueRulesFormValues,
} from '../venue-rules/venue-rules-form';

export default function VenueRulesStep() {
  const { t } = useTranslation();
  const { completeFirstLaunch } = useFirstLaunch();
  const form = useForm({
    defaultValues: toVenueRulesFormValues(useSettings()),
  });
  return (
    <FormProvider {...form}>
      <ScrollBody>
        <MessagePanel
          icon="settings"
          title={t('firstLaunch.rulesTitle')}
          message={t('firstLaunch.rulesIntro')}
        />
        <VenueRulesFields />
      </ScrollBody>
      <ActionFooter>
        <PillButton
          label={t('firstLaunch.start')}
          onPress={form.handleSubmit(values =>
            completeFirstLaunch(toVenueRules(values)),
          )}
        />
      </ActionFooter>
    </FormProvider>
  );
}
