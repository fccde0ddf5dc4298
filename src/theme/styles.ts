import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, STROKE } from './metrics';
import { type Palette, PALETTES } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.navy);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Turns a recipe into a hook that gives the sheet for the current palette. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  recipe: (palette: Palette) => T,
): () => T {
  const sheets = new Map(
    Object.values(PALETTES).map((palette) => [palette, StyleSheet.create(recipe(palette))]),
  );
  return function useStyles() {
    return sheets.get(usePalette()) as T;
  };
}

/** The surface of every row, card and field. */
export function outlinedCard({ border, card }: Palette) {
  return {
    borderRadius: CORNER.lg,
    borderWidth: STROKE,
    borderColor: border,
    backgroundColor: card,
  };
}
