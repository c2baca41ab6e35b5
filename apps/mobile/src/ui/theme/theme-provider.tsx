import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createNavigationTheme } from './navigation-theme';
import { createPaperTheme } from './paper-theme';
import { ReducedMotionProvider } from './reduced-motion';
import { applySystemTheme } from './system-theme';
import { ThemeContext, themes, type AppearanceSetting } from './theme';
import { useAreFontsReady } from './use-are-fonts-ready';

/** No icon font is bundled, so Paper's named icons render nothing instead of a placeholder. */
const paperSettings = { icon: () => null };

type ThemeProviderProps = { appearance: AppearanceSetting; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const areFontsReady = useAreFontsReady();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => applySystemTheme(theme, appearance), [theme, appearance]);

  if (!areFontsReady) return null;
  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <ReducedMotionProvider>{children}</ReducedMotionProvider>
        </PaperProvider>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
