export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { input: 14, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;

export const SCREEN_PADDING = SPACING.lg;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;

export const WIDE_WINDOW_WIDTH = 768;
export const MAX_FORM_WIDTH = 640;

export const MOTION_DURATION_MS = 200;
