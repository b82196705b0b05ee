export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 28, full: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** How wide content grows in a large window. */
export const COLUMN_WIDTH = { narrow: 460, readable: 680, wide: 1120 } as const;

/** Below this width, the largest type steps down a size. */
export const SMALL_PHONE_WIDTH = 360;

/** Under whatever floats over a list or a map. */
export const FLOATING_SHADOW = '0 4px 14px #00000059';

export const SPRING = { damping: 18, stiffness: 320, mass: 0.7 } as const;
