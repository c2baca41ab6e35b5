import { fontNames } from '@wayword/tokens';

import { fontSources } from './font-sources';

for (const { weight, source } of fontSources) {
  const fontFace = new FontFace(fontNames[weight], `url("${source}")`, { weight: String(weight) });
  document.fonts.add(fontFace);
  // After a failure the browser uses its default font.
  fontFace.load().catch(() => undefined);
}

/** A browser lays text out again when its font arrives, so rendering need not wait. */
export function useAreFontsReady(): boolean {
  return true;
}
