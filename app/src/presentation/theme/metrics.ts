export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radius = { control: 12, card: 16, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const ICON_STROKE_WIDTH = 1.75;

/** Caps text scaling inside elements of fixed width, such as tabs, avatars and code boxes. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
