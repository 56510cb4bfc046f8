import { createContext, use } from 'react';
import { palettes } from '@/theme';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => use(PaletteContext);
