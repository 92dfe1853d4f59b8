export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const CARD_GAP = 10;

export const RADII = {
  field: 12,
  button: 16,
  card: 20,
  largeCard: 24,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 62;

export const ANIMATION_DURATION_MS = 250;

/** Fills a wrapping row. With `flexShrink`, Yoga would squeeze such a child instead of wrapping. */
export const WRAPPING_FILL_STYLE = { flexGrow: 1, maxWidth: '100%' } as const;
