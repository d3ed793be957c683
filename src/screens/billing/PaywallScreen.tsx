import { useTranslation } from 'react-i18next';
import { ScreenFrame, TitleBar } from '../../components';
import type { ScreenProps } from '../../types';
import PaywallContent from './PaywallContent';

export default function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TitleBar title={t('billing.title')} onBack={navigation.goBack} />
      <PaywallContent />
    </ScreenFrame>
  );
}
