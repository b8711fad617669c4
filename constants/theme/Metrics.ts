export const Space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const Radius = {
  badge: 7,
  tile: 11,
  input: 12,
  row: 14,
  card: 16,
  sheet: 20,
  full: 999,
} as const;

export const IconSize = { xs: 12, sm: 16, md: 20, lg: 24, tab: 28, xl: 32, huge: 48 } as const;

export const Size = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  button: 50,
  input: 56,
  tabBar: 58,
  dialogWidth: 420,
  /** Content stops growing here on tablets. */
  contentWidth: 640,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
