import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { fontNames } from '@wayword/tokens';
import { useFonts } from 'expo-font';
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

const fontSources = {
  [fontNames[400]]: PlusJakartaSans_400Regular,
  [fontNames[600]]: PlusJakartaSans_600SemiBold,
  [fontNames[700]]: PlusJakartaSans_700Bold,
};

/** No icon font is bundled, so Paper's named icons render nothing instead of a placeholder. */
const paperSettings = { icon: () => null };

type ThemeProviderProps = { appearance: AppearanceSetting; children: ReactNode };

/** Renders `children` once the fonts have loaded or failed to load. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => applySystemTheme(theme, appearance), [theme, appearance]);

  if (!areFontsLoaded && !fontError) return null;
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
