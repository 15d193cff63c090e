/** The side toolbar, a card and the detail fit in a row from here: a foldable's inner screen. */
export const WIDE_WIDTH = 670;

/** Below this the results toolbar needs a third row. */
export const NARROW_WIDTH = 350;

/** Below this, in text-scaled points, a fixed toolbar would leave too little room for the list. */
export const SHORT_HEIGHT = 600;

export const MARGIN = 16;
export const TAB_BAR_HEIGHT = 56;
export const AD_SLOT_HEIGHT = 50;
export const SHARED_IMAGE_PIXELS = 1080;
