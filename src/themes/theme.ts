import { createContext } from 'react';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';
import {
  createTypography,
  getFonts,
  type Fonts,
  type Typography,
} from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  fonts: Fonts;
  typography: Typography;
}

export function createTheme(colorScheme: ColorScheme, language: string): Theme {
  return {
    colorScheme,
    colors: COLORS_BY_SCHEME[colorScheme],
    fonts: getFonts(language),
    typography: createTypography(language),
  };
}

export const ThemeContext = createContext(createTheme('dark', 'en'));
