import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createStyleHook,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../themes';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export default function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const colorStyles = useColorStyles();
  // These two already span the screen, so the system text size must not enlarge them.
  const isDisplaySize = variant === 'age' || variant === 'verdict';
  return (
    <Text
      allowFontScaling={!isDisplaySize}
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  centered: { textAlign: 'center' },
});

const useColorStyles = createStyleHook(palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, { color }]),
  ),
);
