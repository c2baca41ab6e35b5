import type { ColorName, FontWeight, TypeVariant } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getBaseStyle } from './text.styles';
import { useTheme } from './theme/theme';

const defaultColors: Partial<Record<TypeVariant, ColorName>> = {
  lead: 'textBody',
  body: 'textBody',
  bodySmall: 'textBody',
  caption: 'textMuted',
  overline: 'action',
};

export type TextProps = NativeTextProps & {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'left' | 'right';
};

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textColor = colors[color ?? defaultColors[variant] ?? 'textStrong'];
  return (
    <NativeText {...textProps} style={[getBaseStyle(variant, weight, textColor, align), style]} />
  );
}
