import { palettes } from '../../src/themes/palettes';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'card', 'quietCard', 'input', 'bar', 'overlay'];
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'accentText',
  'errorText',
  'warningText',
];
const FILLS = ['accent', 'pass', 'fail', 'review'];

/** WCAG relative luminance of `hexColor` composited over the grey level `backdrop`. */
function getLuminance(hexColor, backdrop) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255);
  const toLinear = channel => {
    const value = channel * alpha + backdrop * (1 - alpha);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue)
  );
}

/** The lower ratio over a black and a white camera preview. */
function getContrastRatio(foreground, background) {
  const ratios = [0, 1].map(backdrop => {
    const luminances = [foreground, background].map(
      color => getLuminance(color, backdrop) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances);
  });
  return Math.min(...ratios);
}

const colorPairs = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...FILLS.map(fill => ['onFill', fill]),
];

test.each(Object.entries(palettes))(
  'the %s palette meets WCAG AA',
  (_name, palette) => {
    const failingPairs = colorPairs.filter(
      ([text, surface]) =>
        getContrastRatio(palette[text], palette[surface]) < MIN_CONTRAST_RATIO,
    );
    expect(failingPairs).toEqual([]);
  },
);
