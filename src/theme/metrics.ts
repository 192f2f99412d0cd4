export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 4, control: 8, tile: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = { minimum: 44, underWay: 56, silence: 72 } as const;

/** Lists and forms stop growing here, on screens wider than a phone in landscape. */
export const MAXIMUM_CONTENT_WIDTH = 860;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
