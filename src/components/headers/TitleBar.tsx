import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import IconButton from '../buttons/IconButton';
import ThemedText from '../texts/ThemedText';

interface TitleBarProps {
  title: string;
  onBack(): void;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export default function TitleBar({ title, onBack, action }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label={t('common.back')} onPress={onBack} />
      <ThemedText
        role="heading"
        variant="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
