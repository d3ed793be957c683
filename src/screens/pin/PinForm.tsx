import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { PillButton } from '../../components';
import { PIN_LENGTH_RANGE } from '../../constants';
import { useSingleFlight } from '../../hooks';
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
  // A ref, so that a tap queued before the field was cleared cannot resubmit it.
  const pinRef = useRef('');
  const [isEmpty, setIsEmpty] = useState(true);
  const [lengthError, setLengthError] = useState<string>();

  const [submitPin, isSubmitting] = useSingleFlight(async () => {
    const pin = pinRef.current;
    if (pin.length >= PIN_LENGTH_RANGE.min) {
      await onSubmit(pin);
      fieldRef.current?.setValue('');
      fieldRef.current?.focus();
    } else if (pin !== '') {
      setLengthError(t('pin.lengthError', PIN_LENGTH_RANGE));
    }
  });

  function handleChange(pin: string) {
    pinRef.current = pin;
    setIsEmpty(pin === '');
    setLengthError(undefined);
  }

  return (
    <>
      <PinField
        ref={fieldRef}
        label={label}
        error={lengthError ?? (isEmpty ? error : undefined)}
        onChange={handleChange}
        onSubmit={submitPin}
      />
      <PillButton
        label={submitLabel}
        variant={submitVariant}
        isDisabled={isEmpty}
        isBusy={isSubmitting}
        onPress={submitPin}
      />
    </>
  );
}
