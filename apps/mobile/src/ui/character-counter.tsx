import { countCodePoints, normalizeText } from '@wayword/contract/text';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './text';

type CharacterCounterProps = { text: string; limit: number; style?: StyleProp<TextStyle> };

export function CharacterCounter({ text, limit, style }: CharacterCounterProps): ReactNode {
  const length = countCodePoints(normalizeText(text));
  return (
    <Text
      variant="caption"
      color={length > limit ? 'danger' : 'textMuted'}
      align="right"
      style={style}
    >
      {length}/{limit}
    </Text>
  );
}
