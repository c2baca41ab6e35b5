import { fontNames } from '@wayword/tokens';
import { useFonts } from 'expo-font';

import { fontSources } from './font-sources';

const sourcesByName = Object.fromEntries(
  fontSources.map(({ weight, source }) => [fontNames[weight], source]),
);

/** True once the fonts have loaded or failed to load. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(sourcesByName);
  return areLoaded || error !== null;
}
