import { createContext, useContext } from 'react';

import { type Palette, PALETTES } from '@/lib/theme';

export const PaletteContext = createContext(PALETTES.light);

/** The theme's colours, for what a class name cannot reach. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
