export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const TOUCH_TARGET = 44;

export const FIELD_HEIGHT = 48;

export const TAB_BAR_HEIGHT = 60;

/** Fills a phone's width, and is centred on anything wider. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
