import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { usePinLockout, type PinCheckResult } from '../../hooks';
import PinForm, { type PinFormLabels } from './PinForm';

interface PinPromptProps extends PinFormLabels {
  checkPin(pin: string): Promise<PinCheckResult>;
  /** Not called if the prompt is unmounted while `checkPin` is pending. */
  onAccepted(): void;
}

/** Asks for the current PIN, or shows the countdown during a lockout. */
export default function PinPrompt({
  checkPin,
  onAccepted,
  ...labels
}: PinPromptProps) {
  const { t } = useTranslation();
  const { remainingAttemptCount, lockoutSecondsLeft } = usePinLockout();
  const [result, setResult] = useState<PinCheckResult | null>(null);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function handleSubmit(pin: string) {
    const nextResult = await checkPin(pin);
    setResult(nextResult);
    if (nextResult === 'accepted' && isMountedRef.current) {
      onAccepted();
    }
  }

  function getError(): string | undefined {
    if (result === 'incorrect') {
      return t('pin.incorrect', { count: remainingAttemptCount });
    }
    return result === 'unavailable' ? t('pin.keychainError') : undefined;
  }

  if (lockoutSecondsLeft > 0) {
    return (
      <Notice
        icon="clock"
        color="errorText"
        title={t('pin.lockoutTitle')}
        message={t('pin.lockout', { count: lockoutSecondsLeft })}
      />
    );
  }
  return <PinForm {...labels} error={getError()} onSubmit={handleSubmit} />;
}
