import { View } from 'react-native';
import { createStyleHook, spacing } from '../../themes';
import Touchable from '../buttons/Touchable';
import Icon from '../icons/Icon';
import ThemedText from '../texts/ThemedText';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export default function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={18} color="onFill" />}
      </View>
      <ThemedText variant="label" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.secondaryText,
  },
  checkedBox: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { flex: 1 },
}));
