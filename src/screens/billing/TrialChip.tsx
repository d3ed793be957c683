import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText, Touchable } from '../../components';
import { useAccessStatus, useTrialDaysLeft } from '../../hooks';
import { createStyleHook, radii, spacing } from '../../themes';

export default function TrialChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useAccessStatus();
  const count = useTrialDaysLeft();

  if (status !== 'trial') {
    return null;
  }
  return (
    <Touchable
      aria-label={t('billing.chipLabel', { count })}
      onPress={() => navigation.navigate('Paywall')}
      borderRadius={radii.pill}
      style={styles.touchArea}
    >
      <View style={styles.chip}>
        <ThemedText variant="caption" color="accentText">
          {t('billing.chip', { count })}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  touchArea: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.accentText,
  },
}));
