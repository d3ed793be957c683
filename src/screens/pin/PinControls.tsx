import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, TextButton, ThemedText } from '../../components';
import { useIsPinSet, usePinActions } from '../../hooks';
import NewPinForm from './NewPinForm';
import PinDialog from './PinDialog';
import PinPrompt from './PinPrompt';

const TITLE_KEY_BY_STEP = {
  set: 'pin.setPin',
  'authorize-change': 'pin.changePin',
  change: 'pin.changePin',
  remove: 'pin.removePin',
} as const;

type DialogStep = keyof typeof TITLE_KEY_BY_STEP;

/** The controls that set, change and remove the PIN. */
export default function PinControls() {
  const { t } = useTranslation();
  const isPinSet = useIsPinSet();
  const { verifyPin, removePin } = usePinActions();
  const [step, setStep] = useState<DialogStep | null>(null);
  const closeDialog = () => setStep(null);

  return (
    <>
      <ThemedText color="secondaryText">
        {isPinSet ? t('pin.statusOn') : t('pin.statusOff')}
      </ThemedText>
      {isPinSet ? (
        <>
          <PillButton
            variant="secondary"
            label={t('pin.changePin')}
            onPress={() => setStep('authorize-change')}
          />
          <TextButton
            color="errorText"
            label={t('pin.removePin')}
            onPress={() => setStep('remove')}
          />
        </>
      ) : (
        <PillButton
          variant="secondary"
          label={t('pin.setPin')}
          onPress={() => setStep('set')}
        />
      )}
      {step !== null && (
        <PinDialog title={t(TITLE_KEY_BY_STEP[step])} onClose={closeDialog}>
          {step === 'authorize-change' && (
            <PinPrompt
              label={t('pin.currentPin')}
              submitLabel={t('pin.next')}
              checkPin={verifyPin}
              onAccepted={() => setStep('change')}
            />
          )}
          {(step === 'set' || step === 'change') && (
            <NewPinForm onSaved={closeDialog} />
          )}
          {step === 'remove' && (
            <PinPrompt
              label={t('pin.currentPin')}
              submitLabel={t('pin.remove')}
              submitVariant="danger"
              checkPin={removePin}
              onAccepted={closeDialog}
            />
          )}
        </PinDialog>
      )}
    </>
  );
}
