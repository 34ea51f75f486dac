export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const CORNER = { sm: 12, md: 16, lg: 24, pill: 999 } as const;
export const DURATION_MS = { press: 90, short: 150, long: 320 } as const;

export const OUTLINE_WIDTH = 1.75;
export const TOUCH_TARGET_SIZE = 48;
/** Height of the floating header and of the bottom bars. */
export const BAR_HEIGHT = 62;
export const BAR_INSET = SPACE.xs;
export const CONTENT_MAX_WIDTH = 600;
