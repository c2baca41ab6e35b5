import type { ColorScheme } from '@wayword/tokens';
import { StyleSheet } from 'react-native';

import { useTheme, type Theme } from './theme';

/** Returns a hook for the current theme's styles. `buildStyles` runs once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
