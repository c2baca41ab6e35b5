import { createRandom } from './random';

export type ColorScheme = 'light' | 'dark';

export const lightColors = {
  page: '#FAF3E6',
  sunken: '#F1E6D0',
  card: '#FFFFFF',
  note: '#FFEDB8',
  border: '#E6D9BE',
  borderStrong: '#CDBD9B',
  /** Track of a switch that is off. */
  inactive: '#958A73',
  textStrong: '#1F2A37',
  textBody: '#3F4A57',
  textMuted: '#5B6572',
  action: '#1C5D99',
  actionTint: '#E1EDF8',
  onAction: '#FFFFFF',
  airmail: '#B93A28',
  danger: '#B93A28',
  dangerTint: '#FCE8E3',
  onDanger: '#FFFFFF',
  success: '#1B6444',
  selected: '#F6BE3A',
  onSelected: '#3A2C08',
  /** Outline of an icon that is filled with `selected`. */
  selectedOutline: '#7A5A0C',
  /** Surface of toasts and the offline banner. */
  inverse: '#1F2A37',
  onInverse: '#FFFFFF',
  onInverseAction: '#F6BE3A',
  scrim: 'rgba(21, 26, 34, 0.5)',
  shadow: 'rgba(31, 42, 55, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#151A22',
  sunken: '#0F1319',
  card: '#1F2631',
  note: '#3A3320',
  border: '#2E3745',
  borderStrong: '#4D596B',
  inactive: '#6B778A',
  textStrong: '#F4EFE4',
  textBody: '#D5D2C9',
  textMuted: '#A3A9B2',
  action: '#8CC0F0',
  actionTint: '#1D3349',
  onAction: '#0F2238',
  airmail: '#F29A88',
  danger: '#F29A88',
  dangerTint: '#42231F',
  onDanger: '#3A120B',
  success: '#7FD1A5',
  selected: '#F6BE3A',
  onSelected: '#3A2C08',
  selectedOutline: '#F6BE3A',
  inverse: '#364152',
  onInverse: '#F4EFE4',
  onInverseAction: '#F6BE3A',
  scrim: 'rgba(4, 6, 9, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

type Hue = { background: string; foreground: string };

export const lightHues = {
  orange: { background: '#FCE5D3', foreground: '#8A3B12' },
  pink: { background: '#F9E0EC', foreground: '#8E2657' },
  violet: { background: '#E7E5F8', foreground: '#4A3F9E' },
  blue: { background: '#E1EDF8', foreground: '#17548B' },
  green: { background: '#DDF1E5', foreground: '#1B6444' },
  teal: { background: '#D7EFF0', foreground: '#125E66' },
  neutral: { background: '#F1E6D0', foreground: '#3F4A57' },
} satisfies Record<string, Hue>;

export type Hues = typeof lightHues;
export type HueName = keyof Hues;

export const darkHues: Hues = {
  orange: { background: '#41291B', foreground: '#F7BC94' },
  pink: { background: '#402133', foreground: '#F4AECE' },
  violet: { background: '#2C2950', foreground: '#C5BEF7' },
  blue: { background: '#1D3349', foreground: '#A3CDF4' },
  green: { background: '#18362A', foreground: '#93DAB4' },
  teal: { background: '#15363A', foreground: '#8FD6DC' },
  neutral: { background: '#2A323F', foreground: '#D5D2C9' },
};

export const categoryHueNames = {
  food: 'orange',
  drink: 'pink',
  stay: 'violet',
  sight: 'blue',
  activity: 'green',
  shopping: 'teal',
  other: 'neutral',
} as const satisfies Record<string, HueName>;

/** Returns the same hue for the same `name` in the app and on the server's pages. */
export function getAvatarHueName(name: string): HueName {
  return createRandom(name).pick<HueName>(['orange', 'pink', 'violet', 'blue', 'green', 'teal']);
}
