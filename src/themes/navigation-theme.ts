import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { palettes, type Palette } from './palettes';

function extendTheme(base: Theme, palette: Palette): Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.accent,
      background: palette.background,
      text: palette.text,
    },
  };
}

export const navigationThemes = {
  dark: extendTheme(DarkTheme, palettes.dark),
  light: extendTheme(DefaultTheme, palettes.light),
};
