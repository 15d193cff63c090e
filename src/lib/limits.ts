export const BREAK_RANGE = { min: 0, max: 60, step: 5 };
export const FILMS_RANGE = { min: 2, max: 6, step: 1 };
export const COMPARE_RANGE = { min: 2, max: 3 };

export const STRIP_DAYS = 7;
export const MAX_FAVOURITES = 20;
export const MAX_SAVED_PLANS = 200;
export const FRESH_MINUTES = 10;

/** Fewer seats than this take the warning colour. */
export const FEW_SEATS = 10;
