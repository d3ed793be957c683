import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components';
import { usePinActions } from '../../hooks';
import PinForm from './PinForm';

interface NewPinFormProps {
  onSaved(): void;
}

/** Takes a new PIN twice, and saves it if both entries match. */
export default function NewPinForm({ onSaved }: NewPinFormProps) {
  const { t } = useTranslation();
  const { savePin } = usePinActions();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function handleEntry(pin: string) {
    if (firstEntry === null) {
      setFirstEntry(pin);
      setError(undefined);
    } else if (pin !== firstEntry) {
      setFirstEntry(null);
      setError(t('pin.mismatch'));
    } else if (await savePin(pin)) {
      onSaved();
    } else {
      setError(t('pin.keychainError'));
    }
  }

  return (
    <>
      <ThemedText color="secondaryText" isCentered>
        {t('pin.forgottenWarning')}
      </ThemedText>
      <PinForm
        label={firstEntry === null ? t('pin.newPin') : t('pin.repeatPin')}
        submitLabel={firstEntry === null ? t('pin.next') : t('pin.savePin')}
        error={error}
        onSubmit={handleEntry}
      />
    </>
  );
}
