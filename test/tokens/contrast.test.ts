import { darkColors, darkHues, lightColors, lightHues, type ColorName } from '@wayword/tokens';
import { describe, expect, test } from 'vitest';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ['page', 'sunken', 'card', 'note', 'actionTint', 'dangerTint'];
const textColors: ColorName[] = [
  'textStrong',
  'textBody',
  'textMuted',
  'action',
  'airmail',
  'danger',
  'success',
];
const textPairs: ColorName[][] = [
  ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
  ['onAction', 'action'],
  ['onDanger', 'danger'],
  ['onSelected', 'selected'],
  ['onInverse', 'inverse'],
  ['onInverseAction', 'inverse'],
];
const graphicPairs: ColorName[][] = [
  ['inactive', 'page'],
  ['inactive', 'card'],
  ['selectedOutline', 'card'],
];

test('black on white has the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  { scheme: 'light', colors: lightColors, hues: lightHues },
  { scheme: 'dark', colors: darkColors, hues: darkHues },
])('$scheme scheme', ({ colors, hues }) => {
  function findPairsBelow(minRatio: number, pairs: ColorName[][]) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minRatio,
    );
  }

  test('each text colour reaches 4.5:1 on each of its surfaces', () => {
    expect(findPairsBelow(4.5, textPairs)).toEqual([]);
  });

  test('each hue reaches 4.5:1', () => {
    const ratios = Object.values(hues).map((hue) =>
      getContrastRatio(hue.foreground, hue.background),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('state indicators reach 3:1', () => {
    expect(findPairsBelow(3, graphicPairs)).toEqual([]);
  });
});
