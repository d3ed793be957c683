import { View } from 'react-native';
import {
  createStyleHook,
  radii,
  spacing,
  usePalette,
  type ColorName,
} from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
}

export default function Notice({
  icon,
  title,
  message,
  color = 'warningText',
}: NoticeProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View accessible style={[styles.notice, { borderColor: palette[color] }]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={color} />
        <ThemedText variant="heading" color={color} style={styles.title}>
          {title}
        </ThemedText>
      </View>
      <ThemedText>{message}</ThemedText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: palette.quietCard,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
