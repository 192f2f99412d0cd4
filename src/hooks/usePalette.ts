import { createContext, use } from 'react';

import { type Palette, PALETTES } from '../theme/palettes';

export const PaletteContext = createContext(PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}
