import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { PillButton } from '../../components';
import { PIN_LENGTH_RANGE } from '../../constants';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import PinField from './PinField';

export interface PinFormLabels {
  label: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
}

interface PinFormProps extends PinFormLabels {
  /** Why the previous entry failed. Hidden once the next entry starts. */
  error?: string;
  /** Receives a PIN of valid length. The field is cleared afterwards. */
  onSubmit(pin: string): Promise<void> | void;
}

export default function PinForm({
  label,
  submitLabel,
  submitVariant,
  error,
  onSubmit,
}: PinFormProps) {
  const { t } = useTranslation();
  const fieldRef = useRef<OtpInputRef>(null);
  const [pin, setPin] = useState('');
  const [lengthError, setLengthError] = useState<string>();

  const [submitPin, isSubmitting] = useSingleFlight(async () => {
    if (pin.length < PIN_LENGTH_RANGE.min) {
      setLengthError(t('pin.lengthError', PIN_LENGTH_RANGE));
      return;
    }
    await onSubmit(pin);
    fieldRef.current?.setValue('');
  });

  function handleChange(nextPin: string) {
    setPin(nextPin);
    setLengthError(undefined);
  }

  return (
    <>
      <PinField
        ref={fieldRef}
        label={label}
        error={lengthError ?? (pin === '' ? error : undefined)}
        onChange={handleChange}
        onSubmit={submitPin}
      />
      <PillButton
        label={submitLabel}
        variant={submitVariant}
        isDisabled={pin === ''}
        isBusy={isSubmitting}
        onPress={submitPin}
      />
    </>
  );
}
