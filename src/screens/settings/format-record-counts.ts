import type { TFunction } from 'i18next';
import type { RecordCounts } from '../../hooks';

/** For example "1,200 scans and 1 incident". */
export function formatRecordCounts(
  t: TFunction,
  { scanCount, incidentCount }: RecordCounts,
): string {
  return t('settings.recordCounts', {
    scans: t('settings.scanCount', { count: scanCount }),
    incidents: t('settings.incidentCount', { count: incidentCount }),
  });
}
