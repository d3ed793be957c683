import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import type { PurchaseNoticeKind } from '../../hooks';

interface PurchaseNoticeProps {
  kind: PurchaseNoticeKind;
}

export default function PurchaseNotice({ kind }: PurchaseNoticeProps) {
  const { t } = useTranslation();
  const isSuccess = kind === 'purchased' || kind === 'restored';
  return (
    <Notice
      icon={isSuccess ? 'check' : 'info'}
      color={isSuccess ? 'accentText' : 'warningText'}
      title={t(`billing.notice.${kind}.title`)}
      message={t(`billing.notice.${kind}.message`)}
    />
  );
}
