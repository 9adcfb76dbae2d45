export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 10, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content stays this narrow on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 600;

/** Below this content width, a row gives up its decorative icons to its text. */
export const NARROW_CONTENT_WIDTH = 320;

export const CARD_SHADOW = '0px 2px 8px rgba(23, 37, 29, 0.06)';
