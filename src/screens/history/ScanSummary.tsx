import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  DocumentCard,
  FlagList,
  formatDecision,
  VerdictBanner,
} from '../../components';
import { useTimeFormat } from '../../hooks';
import type { Scan } from '../../types';

interface ScanSummaryProps {
  scan: Scan;
}

export default function ScanSummary({ scan }: ScanSummaryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  return (
    <>
      <VerdictBanner scan={scan} caption={formatDateTime(scan.scannedAt)} />
      <FlagList scan={scan} />
      <DocumentCard scan={scan} />
      <Card>
        <DetailRow
          label={t('history.decision')}
          value={formatDecision(scan, t)}
        />
        <DetailRow
          label={t('history.docType')}
          value={t(`common.docType.${scan.docType}`)}
        />
        <DetailRow
          label={t('history.detail.mode')}
          value={t(`common.mode.${scan.mode}`)}
        />
      </Card>
    </>
  );
}
