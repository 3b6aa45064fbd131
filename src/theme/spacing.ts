export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

/** The smallest side of anything that can be tapped. */
export const MIN_TARGET = 44;

export const FIELD_HEIGHT = 48;

export const RAIL_WIDTH = 224;

/** Without the home bar beneath it. */
export const TAB_BAR_HEIGHT = 64;

/** How far the camera button stands above the tab bar. */
export const CAMERA_BUTTON_RISE = 14;
