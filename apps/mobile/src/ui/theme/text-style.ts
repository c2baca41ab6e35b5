import {
  fontNames,
  typeScale,
  type FontWeight,
  type TypeStyle,
  type TypeVariant,
} from '@wayword/tokens';
import type { TextStyle } from 'react-native';

/** Each weight is its own font family, because Android ignores `fontWeight` on loaded fonts. */
export function getTextStyle(variant: TypeVariant, weight?: FontWeight): TextStyle {
  const { weight: defaultWeight, ...metrics }: TypeStyle = typeScale[variant];
  return { ...metrics, fontFamily: fontNames[weight ?? defaultWeight] };
}
