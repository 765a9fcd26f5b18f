export const CARD_WIDTH = 104;
export const CARD_HEIGHT = 116;
export const WAYPOINT_WIDTH = 8;

export const PARTNER_GAP = 24;
export const SIBLING_GAP = 20;
export const FAMILY_GAP = 40;
export const ROW_GAP = 60;
export const ROW_PITCH = CARD_HEIGHT + ROW_GAP;

export const HORIZONTAL_PADDING = 16;
/** Holds the "+N" buttons of the top row. */
export const TOP_PADDING = 52;
/** Keeps the bottom row clear of the toolbars. */
export const BOTTOM_PADDING = 80;
