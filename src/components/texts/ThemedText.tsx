import { Text, type TextProps } from 'react-native';
import {
  textVariants,
  usePalette,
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
  const palette = usePalette();
  // These two already span the screen, so the system text size must not enlarge them.
  const isDisplaySize = variant === 'age' || variant === 'verdict';
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      allowFontScaling={!isDisplaySize}
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: palette[color], textAlign },
        style,
      ]}
      {...textProps}
    />
  );
}
