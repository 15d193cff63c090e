/** The side toolbar, a card and the detail fit in a row from here: a foldable's inner screen. */
export const WIDE_WIDTH = 670;

/** Below this the results toolbar needs a third row. */
export const NARROW_WIDTH = 350;

/** Below this, in text-scaled points, a fixed toolbar would leave too little room for the list. */
export const SHORT_HEIGHT = 600;

/** Below this a phone lies on its side, and the bars give up height. */
export const SIDEWAYS_HEIGHT = 480;

/** iOS would go on to 3.57, where two words no longer fit on a line. */
export const MAX_TEXT_SCALE = 2;

export const MARGIN = 16;
export const SHARED_IMAGE_PIXELS = 1080;
