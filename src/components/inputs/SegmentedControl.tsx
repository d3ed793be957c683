import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, radii, spacing } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not displayed. */
  label: string;
  options: readonly Value[];
  getOptionLabel(option: Value): string;
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            borderRadius={radii.pill}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <ThemedText
              variant="control"
              color={isSelected ? 'onFill' : 'text'}
            >
              {getOptionLabel(option)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selectedSegment: { backgroundColor: palette.accent },
}));
