import { createContext, use } from 'react';
import { LIGHT_COLORS, type ThemeColors } from './colors';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): ThemeColors {
  return use(ColorsContext);
}
