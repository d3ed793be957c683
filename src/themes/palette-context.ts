import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Appearance } from '../types';
import { palettes, type Palette } from './palettes';

export const AppearanceContext = createContext<Appearance>('dark');

export function usePalette(): Palette {
  return palettes[useContext(AppearanceContext)];
}

/** Builds one style sheet per palette, and returns a hook for the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(palettes.dark)),
    light: StyleSheet.create(defineStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[useContext(AppearanceContext)];
  };
}
