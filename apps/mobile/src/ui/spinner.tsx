import { sizes, type ColorName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme/theme';

type SpinnerProps = { color?: ColorName; label?: string; style?: StyleProp<ViewStyle> };

export function Spinner({ color = 'action', label = 'Loading', style }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors[color]}
      size={sizes.icon.sm}
      style={style}
    />
  );
}
