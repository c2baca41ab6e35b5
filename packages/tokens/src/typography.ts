export type FontWeight = 400 | 600 | 700;

export type TypeStyle = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
};

/** Names under which the app registers each font file. */
export const fontNames = {
  400: 'PlusJakartaSans_400Regular',
  600: 'PlusJakartaSans_600SemiBold',
  700: 'PlusJakartaSans_700Bold',
  tagline: 'Caveat_600SemiBold',
} as const;

export const typeScale = {
  hero: { fontSize: 44, lineHeight: 56, weight: 700, letterSpacing: -1.6 },
  wordmark: { fontSize: 21, lineHeight: 28, weight: 700, letterSpacing: -0.7 },
  display: { fontSize: 26, lineHeight: 33, weight: 700, letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, weight: 700, letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, weight: 700, letterSpacing: -0.1 },
  subheading: { fontSize: 15, lineHeight: 20, weight: 700 },
  lead: { fontSize: 17, lineHeight: 26, weight: 400 },
  /** Mobile Safari zooms in on a focused input whose font is under 16 px. */
  input: { fontSize: 16, lineHeight: 23, weight: 400 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  bodySmall: { fontSize: 13, lineHeight: 19, weight: 400 },
  label: { fontSize: 13, lineHeight: 18, weight: 600 },
  caption: { fontSize: 12, lineHeight: 17, weight: 400 },
  tag: { fontSize: 11, lineHeight: 15, weight: 700 },
  overline: { fontSize: 11, lineHeight: 15, weight: 700, letterSpacing: 0.6 },
} as const satisfies Record<string, TypeStyle>;

/** The system's text size enlarges headers, banners, tabs and small buttons by at most this factor. */
export const MAX_COMPACT_TEXT_SCALE = 1.4;

export type TypeVariant = keyof typeof typeScale;
