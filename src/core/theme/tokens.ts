export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  /** Between the screen's edge and a card. */
  gutter: 14,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  badge: 6,
  chip: 10,
  control: 14,
  card: 18,
  sheet: 30,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_MS = 200;
export const MAX_FONT_SCALE = 2;

export const CARD_SHADOW =
  '0px 1px 2px rgba(16, 20, 27, 0.06), 0px 8px 24px rgba(16, 20, 27, 0.04)';
/** The light ring shows only on a dark ground, where a shadow does not. */
export const FLOATING_SHADOW =
  '0px 0px 0px 1px rgba(255, 255, 255, 0.16), 0px 1px 3px rgba(16, 20, 27, 0.14), 0px 8px 24px rgba(16, 20, 27, 0.1)';
