import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessagePanel,
  PillButton,
  ScreenFrame,
  ScrollBody,
} from '../../components';
import { useDevices, useScannerControls } from '../../hooks';

interface CrashScreenProps {
  onRestart(): void;
}

export default function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation();
  const { hideSplash } = useDevices();
  const { returnToAiming } = useScannerControls();

  // A crash in the first render comes before the navigator hides the splash.
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);

  function restartAtScan() {
    returnToAiming();
    onRestart();
  }

  return (
    <ScreenFrame>
      <ScrollBody isCentered>
        <MessagePanel
          icon="info"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <PillButton
            label={t('common.crash.action')}
            onPress={restartAtScan}
          />
        </MessagePanel>
      </ScrollBody>
    </ScreenFrame>
  );
}
