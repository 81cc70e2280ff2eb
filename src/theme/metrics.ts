export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { control: 8, card: 12, sheet: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of a button or an input at the default text size. */
export const CONTROL_HEIGHT = 48;

/** On a tablet, content is centered in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;
