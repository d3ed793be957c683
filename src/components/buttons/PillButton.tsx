import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, radii, spacing, usePalette } from '../../themes';
import ThemedText from '../texts/ThemedText';
import Touchable from './Touchable';

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger';
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function PillButton({
  label,
  onPress,
  variant = 'primary',
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  style,
}: PillButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = variant === 'secondary' ? 'text' : 'onFill';
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      borderRadius={radii.pill}
      style={[styles.pill, styles[variant], isLarge && styles.large, style]}
    >
      {isBusy && <ActivityIndicator color={palette[labelColor]} />}
      <ThemedText
        variant={isLarge ? 'largeButton' : 'button'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  pill: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 76, paddingHorizontal: 0 },
  primary: { backgroundColor: palette.accent },
  secondary: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.separator,
  },
  danger: { backgroundColor: palette.fail },
  label: { flexShrink: 1 },
}));
