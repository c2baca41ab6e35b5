import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';

import type { Theme } from './theme';

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.page,
      text: colors.textStrong,
      border: colors.border,
      notification: colors.airmail,
    },
  };
}
