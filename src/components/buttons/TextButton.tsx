import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../themes';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/icon-paths';
import ThemedText from '../texts/ThemedText';
import Touchable from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export default function TextButton({
  label,
  icon,
  color = 'accentText',
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      {icon && <Icon name={icon} color={color} />}
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
