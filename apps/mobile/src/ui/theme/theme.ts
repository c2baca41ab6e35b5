import {
  darkColors,
  darkHues,
  lightColors,
  lightHues,
  type Colors,
  type ColorScheme,
  type Hues,
} from '@wayword/tokens';
import { createContext, useContext } from 'react';

export type AppearanceSetting = 'system' | ColorScheme;

export type Theme = { scheme: ColorScheme; colors: Colors; hues: Hues };

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, hues: lightHues },
  dark: { scheme: 'dark', colors: darkColors, hues: darkHues },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
