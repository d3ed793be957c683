import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components';
import { AUTO_RETURN_SECONDS } from '../../constants';
import { useCountdown } from '../../hooks';

interface ReturnCountdownProps {
  onElapsed(): void;
}

export default function ReturnCountdown({ onElapsed }: ReturnCountdownProps) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(AUTO_RETURN_SECONDS);

  useEffect(() => {
    if (secondsLeft === 0) {
      onElapsed();
    }
  }, [secondsLeft, onElapsed]);

  return (
    <ThemedText role="timer" variant="control" color="secondaryText" isCentered>
      {t('result.countdown', { seconds: secondsLeft })}
    </ThemedText>
  );
}
