import type { AccessibilityProps } from 'react-native';
import { createStyleHook, radii, spacing } from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';
import Touchable from './Touchable';

interface ChipButtonProps extends AccessibilityProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress(): void;
}

export default function ChipButton({
  icon,
  label,
  isActive,
  ...touchableProps
}: ChipButtonProps) {
  const styles = useStyles();
  const color = isActive ? 'onFill' : 'text';
  return (
    <Touchable
      borderRadius={radii.pill}
      style={[styles.chip, isActive && styles.activeChip]}
      {...touchableProps}
    >
      <Icon name={icon} size={16} color={color} />
      <ThemedText variant="control" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    backgroundColor: palette.card,
  },
  activeChip: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
