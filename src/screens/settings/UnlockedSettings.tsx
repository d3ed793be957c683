import { useTranslation } from 'react-i18next';
import { Card, Disclaimer, ScrollBody, ThemedText } from '../../components';
import PurchaseControls from '../billing/PurchaseControls';
import { useAccessSummary } from '../billing/useAccessSummary';
import PinControls from '../pin/PinControls';
import MinAgeField from '../venue-rules/MinAgeField';
import RetentionFields from '../venue-rules/RetentionFields';
import AppearanceControl from './AppearanceControl';
import DefaultModeField from './DefaultModeField';
import PurgeControls from './PurgeControls';
import SaveFooter from './SaveFooter';
import SettingsSection from './SettingsSection';

/** Requires a `FormProvider` of `SettingsFormValues`. */
export default function UnlockedSettings() {
  const { t } = useTranslation();
  const access = useAccessSummary();
  return (
    <>
      <ScrollBody>
        <SettingsSection title={t('settings.rulesTitle')}>
          <MinAgeField />
          <RetentionFields />
          <DefaultModeField />
        </SettingsSection>
        <SettingsSection title={t('settings.appearanceTitle')}>
          <AppearanceControl />
        </SettingsSection>
        <SettingsSection title={t('pin.managerPin')}>
          <PinControls />
        </SettingsSection>
        <SettingsSection title={t('settings.recordsTitle')}>
          <PurgeControls />
        </SettingsSection>
        <SettingsSection title={t('billing.title')}>
          <Card>
            <ThemedText variant="heading">{access.title}</ThemedText>
            <ThemedText color="secondaryText">{access.message}</ThemedText>
          </Card>
          <PurchaseControls />
        </SettingsSection>
        <Disclaimer />
      </ScrollBody>
      <SaveFooter />
    </>
  );
}
