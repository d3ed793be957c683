import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ThemedText, Touchable } from '../../components';
import { createStyleHook, spacing } from '../../themes';

const LINKS = [
  { route: 'History', labelKey: 'history', icon: 'clock' },
  { route: 'Incidents', labelKey: 'incidents', icon: 'flag' },
  { route: 'Settings', labelKey: 'settings', icon: 'settings' },
] as const;

export default function ScreenLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {LINKS.map(({ route, labelKey, icon }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={styles.link}
        >
          <Icon name={icon} size={22} />
          <ThemedText variant="caption">
            {t(`common.screens.${labelKey}`)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: { flexDirection: 'row', backgroundColor: palette.bar },
  link: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
}));
