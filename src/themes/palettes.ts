const sharedColors = {
  accent: '#62C268',
  pass: '#62C268',
  fail: '#FF4444',
  review: '#FFA500',
  /** Text and icons on the four colors above. */
  onFill: '#000000',
  scrim: '#000000B3',
};

const dark = {
  ...sharedColors,
  background: '#000000',
  card: '#272727',
  cardOutline: '#272727',
  quietCard: '#1C1C1C',
  input: '#222222',
  bar: '#111111',
  /** Panels over the camera preview. */
  overlay: '#000000D9',
  separator: '#444444',
  text: '#FFFFFF',
  secondaryText: '#C5C5C5',
  accentText: '#62C268',
  errorText: '#FF7B7B',
  warningText: '#FFA500',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  cardOutline: '#E0E0E0',
  quietCard: '#F6F6F6',
  input: '#F1F1F1',
  bar: '#F5F5F5',
  overlay: '#FFFFFFF0',
  separator: '#E0E0E0',
  text: '#000000',
  secondaryText: '#5C5C5C',
  accentText: '#1E7326',
  errorText: '#BF1D1D',
  warningText: '#8A5300',
};

export const palettes = { dark, light };
