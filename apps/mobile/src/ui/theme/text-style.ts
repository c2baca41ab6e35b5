import {
  fontNames,
  typeScale,
  type FontWeight,
  type TypeStyle,
  type TypeVariant,
} from '@wayword/tokens';
import { Platform, type TextStyle } from 'react-native';

/** Each weight is its own font family, because Android ignores `fontWeight` on loaded fonts. */
export function getTextStyle(variant: TypeVariant, weight?: FontWeight): TextStyle {
  const { weight: defaultWeight, ...metrics }: TypeStyle = typeScale[variant];
  const fontWeight = weight ?? defaultWeight;
  const style = { ...metrics, fontFamily: fontNames[fontWeight] };
  // A browser needs the weight for the fallback fonts of other scripts, such as Japanese.
  return Platform.OS === 'web' ? { ...style, fontWeight } : style;
}
