import { createContext, useContext } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '../constants/colors';

/** A nested provider fixes the scheme for one part of a screen. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

interface AppTheme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export function useAppTheme(): AppTheme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
