import { StyleSheet, View } from 'react-native';
import { radii, spacing, usePalette, type ColorName } from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';

interface BadgeProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export default function Badge({ icon, label, color }: BadgeProps) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { borderColor: palette[color] }]}>
      <Icon name={icon} size={14} color={color} />
      <ThemedText variant="caption" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
