export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, card: 18, tile: 22, sheet: 28, pill: 999 } as const;

export const SCREEN_GUTTER = spacing.lg;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 800;
export const TABLET_MIN_SHORTEST_SIDE = 600;
export const ANIMATION_DURATION_MS = 200;

/** From this system font scale on, rows stack their parts vertically. */
export const LARGE_FONT_SCALE = 1.4;

/** For `maintainVisibleContentPosition`. By default FlashList scrolls past a row inserted at the top. */
export const FIXED_CONTENT_POSITION = { disabled: true };
