import {
  heightPercentageToDP,
  widthPercentageToDP,
} from 'react-native-responsive-screen';

// Sizes below are points on a screen of these dimensions.
const REFERENCE_SCREEN = { width: 375, height: 812 };

function clampScale(scale: number, minScale: number): number {
  return Math.min(Math.max(scale, minScale), 1.1);
}

const textScale = clampScale(
  widthPercentageToDP(100) / REFERENCE_SCREEN.width,
  0.92,
);
const displayScale = Math.min(
  textScale,
  clampScale(heightPercentageToDP(100) / REFERENCE_SCREEN.height, 0.7),
);

const fonts = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

function createTextStyle(fontFamily: string, size: number, leading = 1.35) {
  const fontSize = Math.round(size);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}

export const textVariants = {
  age: createTextStyle(fonts.bold, 132 * displayScale, 1.15),
  verdict: createTextStyle(fonts.bold, 58 * displayScale, 1.2),
  title: createTextStyle(fonts.bold, 25 * textScale),
  largeButton: createTextStyle(fonts.bold, 22 * textScale),
  button: createTextStyle(fonts.medium, 18 * textScale),
  heading: createTextStyle(fonts.bold, 16 * textScale),
  label: createTextStyle(fonts.medium, 16 * textScale),
  body: createTextStyle(fonts.regular, 15 * textScale),
  control: createTextStyle(fonts.medium, 14 * textScale),
  caption: createTextStyle(fonts.medium, 12 * textScale),
};

export type TextVariant = keyof typeof textVariants;
