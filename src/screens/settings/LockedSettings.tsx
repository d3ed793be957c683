import { useTranslation } from 'react-i18next';
import { ScrollBody, ThemedText } from '../../components';
import { usePinActions } from '../../hooks';
import PinPrompt from '../pin/PinPrompt';

interface LockedSettingsProps {
  onUnlock(): void;
}

export default function LockedSettings({ onUnlock }: LockedSettingsProps) {
  const { t } = useTranslation();
  const { verifyPin } = usePinActions();
  return (
    <ScrollBody>
      <ThemedText role="heading" variant="title">
        {t('settings.lockedTitle')}
      </ThemedText>
      <PinPrompt
        label={t('pin.managerPin')}
        submitLabel={t('settings.unlock')}
        checkPin={verifyPin}
        onAccepted={onUnlock}
      />
      <ThemedText variant="caption" color="secondaryText" isCentered>
        {t('pin.forgottenWarning')}
      </ThemedText>
    </ScrollBody>
  );
}
