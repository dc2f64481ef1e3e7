export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  chip: 6,
  control: 8,
  card: 12,
  dialog: 16,
  round: 999,
} as const;

export const iconSize = { small: 18, medium: 22, large: 26 } as const;

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
