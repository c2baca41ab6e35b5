import type { ColorName, FontWeight, TypeVariant } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { styles } from './text.styles';
import { getTextStyle } from './theme/text-style';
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
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, weight),
        {
          color: colors[color ?? defaultColors[variant] ?? 'textStrong'],
          textAlign: align,
          textTransform: variant === 'overline' ? 'uppercase' : undefined,
        },
        style,
      ]}
    />
  );
}
