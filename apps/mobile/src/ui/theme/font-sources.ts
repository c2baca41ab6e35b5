import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { FontWeight } from '@wayword/tokens';

/** `source` is an asset's id on a phone, and its URL in a browser. */
export const fontSources: { weight: FontWeight; source: number | string }[] = [
  { weight: 400, source: PlusJakartaSans_400Regular },
  { weight: 600, source: PlusJakartaSans_600SemiBold },
  { weight: 700, source: PlusJakartaSans_700Bold },
];
