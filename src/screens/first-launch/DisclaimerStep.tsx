import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionFooter,
  Checkbox,
  Disclaimer,
  MessagePanel,
  PillButton,
  ScrollBody,
} from '../../components';
import StorageNotices from '../errors/StorageNotices';

interface DisclaimerStepProps {
  onAccept(): void;
}

export default function DisclaimerStep({ onAccept }: DisclaimerStepProps) {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);
  return (
    <>
      <ScrollBody>
        <MessagePanel
          icon="door"
          title={t('common.appName')}
          message={t('firstLaunch.tagline')}
        />
        <StorageNotices />
        <Disclaimer />
      </ScrollBody>
      <ActionFooter>
        <Checkbox
          label={t('firstLaunch.understand')}
          isChecked={isChecked}
          onChange={setIsChecked}
        />
        <PillButton
          label={t('firstLaunch.continue')}
          isDisabled={!isChecked}
          onPress={onAccept}
        />
      </ActionFooter>
    </>
  );
}
