import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Ripple from 'react-native-material-ripple';
import { MIN_TOUCH_SIZE, radii, usePalette } from '../../themes';

interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  isDisabled?: boolean;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every tappable control: minimum size, pressed state and ripple. */
export default function Touchable({
  onPress,
  isDisabled = false,
  borderRadius = radii.card,
  role = 'button',
  style,
  ...viewProps
}: TouchableProps) {
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Ripple
      role={role}
      disabled={isDisabled}
      aria-disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      rippleCentered
      rippleColor={palette.text}
      rippleContainerBorderRadius={borderRadius}
      style={[
        styles.base,
        { borderRadius },
        style,
        isPressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
});
