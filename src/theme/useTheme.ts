import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(DARK_PALETTE);

export const useSystemPalette = (): Palette =>
  useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

export const usePalette = (): Palette => use(PaletteContext);

/** Returns a hook for a style sheet that is built once per palette. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) => {
  const sheets = new Map<Palette, Styles>();
  const getSheet = (palette: Palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(buildStyles(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  const useStyles = () => getSheet(usePalette());
  return useStyles;
};
