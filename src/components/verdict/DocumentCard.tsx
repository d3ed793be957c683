import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../i18n';
import type { Scan } from '../../types';
import Card from '../layout/Card';
import DetailRow from '../rows/DetailRow';
import ThemedText from '../texts/ThemedText';
import { formatHolderName } from './scan-labels';

interface DocumentCardProps {
  scan: Scan;
}

export default function DocumentCard({ scan }: DocumentCardProps) {
  const { t } = useTranslation();
  const unreadLabel = t('common.document.unread');
  return (
    <Card>
      <ThemedText variant="button">{formatHolderName(scan, t)}</ThemedText>
      <DetailRow
        label={t('common.document.dob')}
        value={scan.dob ? formatCalendarDate(scan.dob) : unreadLabel}
      />
      <DetailRow
        label={t('common.document.expiry')}
        value={scan.expiry ? formatCalendarDate(scan.expiry) : unreadLabel}
      />
      <DetailRow
        label={t('common.document.issuer')}
        value={scan.issuer ?? unreadLabel}
      />
    </Card>
  );
}
