import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceSetting, Theme } from './theme';

/** Applies `appearance` to what the system draws: the keyboard, pickers and the root view. */
export function applySystemTheme(theme: Theme, appearance: AppearanceSetting): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(theme.colors.page);
}
