import { useTranslation } from 'react-i18next';
import {
  useAccessStatus,
  useCanScan,
  useSubscriptionDates,
  useTimeFormat,
  useTrialDaysLeft,
} from '../../hooks';

/** The access status as display text. */
export function useAccessSummary(): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const status = useAccessStatus();
  const canScan = useCanScan();
  const trialDaysLeft = useTrialDaysLeft();
  const dates = useSubscriptionDates();

  function getMessage(): string {
    if (!canScan) {
      return t('billing.detail.blocked');
    }
    if (status === 'trial') {
      return t('billing.detail.trial', { count: trialDaysLeft });
    }
    if (dates === null) {
      return t('billing.detail.unlocked');
    }
    return status === 'grace'
      ? t('billing.detail.grace', { time: formatDateTime(dates.graceEnd) })
      : t('billing.detail.subscribed', {
          time: formatDateTime(dates.validUntil),
        });
  }

  return { title: t(`billing.status.${status}`), message: getMessage() };
}
