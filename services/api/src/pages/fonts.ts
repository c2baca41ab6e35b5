import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { FastifyInstance } from 'fastify';

export const FONT_FAMILY = 'Plus Jakarta Sans';

const FONT_PACKAGE = '@fontsource-variable/plus-jakarta-sans';
const loadModule = createRequire(import.meta.url);
const unicodeRangesBySubset: Record<string, string> = loadModule(`${FONT_PACKAGE}/unicode.json`);

function buildFileName(subset: string): string {
  return `plus-jakarta-sans-${subset}-wght-normal.woff2`;
}

export const fontFaceRules = Object.entries(unicodeRangesBySubset).map(
  ([subset, unicodeRange]) =>
    `@font-face{font-family:"${FONT_FAMILY}";font-weight:200 800;font-display:swap;` +
    `src:url(/fonts/${buildFileName(subset)}) format("woff2");unicode-range:${unicodeRange}}`,
);

export function addFonts(app: FastifyInstance): void {
  for (const fileName of Object.keys(unicodeRangesBySubset).map(buildFileName)) {
    const bytes = readFileSync(loadModule.resolve(`${FONT_PACKAGE}/files/${fileName}`));
    app.get(`/fonts/${fileName}`, { compress: false }, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=31536000').send(bytes),
    );
  }
}
