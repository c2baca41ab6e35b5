import { fontNames } from '@wayword/tokens';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

const baseFonts = configureFonts({
  config: { fontFamily: fontNames[600], fontWeight: 'normal', letterSpacing: 0 },
});

/** The calendar sets its days in `bodySmall` and its month names in `titleSmall`. */
const fonts = {
  ...baseFonts,
  bodySmall: baseFonts.bodyLarge,
  titleSmall: { ...baseFonts.titleMedium, fontFamily: fontNames[700] },
};

/**
 * Both schemes start from `DefaultTheme`. Paper's Babel plugin cannot rewrite an import of
 * `MD3DarkTheme` or `MD3LightTheme`, and bundles the whole library for it.
 */
export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const { card } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.action,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.onSelected,
      background: colors.page,
      onBackground: colors.textStrong,
      surface: card,
      onSurface: colors.textStrong,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.textStrong,
      surfaceDisabled: colors.sunken,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onDanger,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.onInverseAction,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
