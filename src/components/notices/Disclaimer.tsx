import { useTranslation } from 'react-i18next';
import Card from '../layout/Card';
import ThemedText from '../texts/ThemedText';

const NOTICE_KEYS = ['deterrent', 'legal'] as const;

export default function Disclaimer() {
  const { t } = useTranslation();
  return NOTICE_KEYS.map(key => (
    <Card key={key}>
      <ThemedText variant="heading">
        {t(`common.disclaimer.${key}Title`)}
      </ThemedText>
      <ThemedText color="secondaryText">
        {t(`common.disclaimer.${key}`)}
      </ThemedText>
    </Card>
  ));
}
