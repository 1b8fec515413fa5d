export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Inside a card. */
  lg: 16,
  /** Left and right of a screen. */
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  bar: 3,
  /** Inputs, buttons and chips. */
  control: 12,
  tabs: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;
