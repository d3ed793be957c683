import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  DocumentCard,
  FlagList,
  formatAge,
  TextButton,
} from '../../components';
import { useRepeatNotice } from '../../hooks';
import type { Scan } from '../../types';
import ClockWarning from '../errors/ClockWarning';
import RepeatNotices from './RepeatNotices';

interface ResultDetailsProps {
  scan: Scan;
  onRescan(): void;
}

export default function ResultDetails({ scan, onRescan }: ResultDetailsProps) {
  const { t } = useTranslation();
  const repeatNotice = useRepeatNotice(scan);

  const announcement = [
    t(`common.verdict.${scan.verdict}`),
    formatAge(scan, t),
    ...scan.flags.map(flag => t(`common.flag.${flag.code}`)),
    ...(repeatNotice?.previousScan ? [t('result.repeat.seenTitle')] : []),
    ...(repeatNotice?.incidents.length
      ? [t('result.repeat.incidentTitle')]
      : []),
  ].join('. ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      <ClockWarning />
      <FlagList scan={scan} />
      {repeatNotice && <RepeatNotices {...repeatNotice} />}
      <DocumentCard scan={scan} />
      {scan.flags.length > 0 && (
        <TextButton
          icon="repeat"
          label={t('result.rescan')}
          onPress={onRescan}
        />
      )}
    </>
  );
}
