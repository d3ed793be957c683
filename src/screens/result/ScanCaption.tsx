import { useTranslation } from 'react-i18next';
import { useScanNumber, useTimeFormat } from '../../hooks';
import type { Scan } from '../../types';

interface ScanCaptionProps {
  scan: Scan;
}

/** Renders a bare string, so its parent must be a text component. */
export default function ScanCaption({ scan }: ScanCaptionProps) {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const scanNumber = useScanNumber(scan);
  return t('result.scanLabel', {
    number: scanNumber,
    time: formatTime(scan.scannedAt),
  });
}
