import { createContext, use } from 'react';

import { Palettes } from '@/constants/theme/Palettes';

export const PaletteContext = createContext(Palettes.light);

export const usePalette = () => use(PaletteContext);
