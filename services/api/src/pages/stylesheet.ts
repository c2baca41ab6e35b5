import { readFileSync } from 'node:fs';

import { normalizeText } from '@wayword/contract/text';
import {
  darkColors,
  darkHues,
  lightColors,
  lightHues,
  radius,
  sizes,
  spacing,
  typeScale,
  type Colors,
  type Hues,
  type TypeStyle,
} from '@wayword/tokens';

import { FONT_FAMILY, fontFaceRules } from './fonts';

const ROOT_FONT_PIXELS = 16;

/** Declares each token as a custom property: `textMuted` becomes `--color-text-muted`. */
function declareProperties<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatValue: (token: Token) => string,
): string {
  return Object.entries(tokens)
    .map(([name, token]) => {
      const kebabName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabName}:${formatValue(token)};`;
    })
    .join('');
}

function formatPixels(value: number): string {
  return `${value}px`;
}

/** Sizes are in rem, so that text follows the reader's font size setting. */
function formatFont({ weight, fontSize, lineHeight }: TypeStyle): string {
  const size = `${fontSize / ROOT_FONT_PIXELS}rem/${lineHeight / ROOT_FONT_PIXELS}rem`;
  return `${weight} ${size} "${FONT_FAMILY}", system-ui, sans-serif`;
}

function declareColors(colors: Colors, hues: Hues): string {
  return [
    declareProperties('color', colors, String),
    declareProperties('background', hues, (hue) => hue.background),
    declareProperties('foreground', hues, (hue) => hue.foreground),
  ].join('');
}

function declareMetrics(): string {
  const { touchTarget, field, button, stripe, column, avatar } = sizes;
  const pageSizes = { touchTarget, field, button, stripe, column, avatar: avatar.md };
  return [
    declareProperties('space', spacing, formatPixels),
    declareProperties('radius', radius, formatPixels),
    declareProperties('size', pageSizes, formatPixels),
    declareProperties('font', typeScale, formatFont),
  ].join('');
}

/** Browsers convert CRLF to LF before they check the CSP hash, so the file's text must match. */
function readRules(fileName: string): string {
  return normalizeText(readFileSync(new URL(`./templates/${fileName}`, import.meta.url), 'utf8'));
}

const hueRules = Object.keys(lightHues).map(
  (name) => `.hue-${name}{background:var(--background-${name});color:var(--foreground-${name})}`,
);

/** Inlined in every page, so that a page is readable after one request. */
export const stylesheet = [
  ...fontFaceRules,
  `:root{${declareMetrics()}${declareColors(lightColors, lightHues)}}`,
  `@media (prefers-color-scheme:dark){:root{${declareColors(darkColors, darkHues)}}}`,
  ...hueRules,
  readRules('page.css'),
  readRules('form.css'),
].join('\n');
