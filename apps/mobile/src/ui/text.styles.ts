import type { FontWeight, TypeVariant } from '@wayword/tokens';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { getTextStyle } from './theme/text-style';

/** Gives browser text the flex defaults of a phone, where a long word wraps inside its parent. */
const flexDefaults = Platform.select<TextStyle>({
  web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
});

const stylesByKey = new Map<string, TextStyle>();

/** Creates each combination once, because an inline style is processed again at every render. */
export function getBaseStyle(
  variant: TypeVariant,
  weight: FontWeight | undefined,
  color: string,
  textAlign: TextStyle['textAlign'],
): TextStyle {
  const key = `${variant}:${weight}:${color}:${textAlign}`;
  const cachedStyle = stylesByKey.get(key);
  if (cachedStyle) return cachedStyle;

  const textTransform = variant === 'overline' ? 'uppercase' : undefined;
  const { text } = StyleSheet.create<{ text: TextStyle }>({
    text: { ...flexDefaults, ...getTextStyle(variant, weight), color, textAlign, textTransform },
  });
  stylesByKey.set(key, text);
  return text;
}
