import { useTranslation } from 'react-i18next';
import type { Scan } from '../../types';
import Notice from '../notices/Notice';
import ThemedText from '../texts/ThemedText';

interface FlagListProps {
  scan: Scan;
}

export default function FlagList({ scan }: FlagListProps) {
  const { t } = useTranslation();
  if (scan.flags.length === 0) {
    return (
      <ThemedText variant="label" color="accentText" isCentered>
        {t('common.document.noFlags')}
      </ThemedText>
    );
  }
  return scan.flags.map(flag => (
    <Notice
      key={flag.code}
      icon={scan.verdict}
      color={scan.verdict === 'fail' ? 'errorText' : 'warningText'}
      title={t(`common.flag.${flag.code}`)}
      message={flag.detail}
    />
  ));
}
