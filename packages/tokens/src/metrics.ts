export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
  wallGap: 12,
} as const;

export const radius = { xs: 4, sm: 10, card: 14, control: 14, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 50,
  chip: 34,
  tag: 24,
  badge: 18,
  header: 60,
  tabBar: 66,
  listRow: 56,
  border: 1,
  stripe: 7,
  postmark: 38,
  thumbnail: 48,
  railCard: 300,
  photoTile: 82,
  mapPreview: 170,
  iconStroke: 2,
  icon: { xs: 14, sm: 18, md: 22, lg: 28 },
  avatar: { xs: 22, sm: 30, md: 42, lg: 56, xl: 84 },
  /** Maximum widths of centred content. */
  column: 600,
  wideColumn: 1100,
  dialog: 380,
  /** The wall adds a column whenever each column can be at least this wide. */
  wallColumn: 230,
} as const;

/** In milliseconds. */
export const durations = {
  fast: 120,
  standard: 200,
  pulse: 900,
  toast: 4000,
  toastWithAction: 8000,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
