export const BREAK_CHOICES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];
export const MAX_FILMS_CHOICES = [2, 3, 4, 5, 6];
export const MEAL_CHOICES = [20, 30, 40, 50, 60, 70, 80, 90];

/** 0 is any number of seats. */
export const SEATS_CHOICES = [0, 2, 3, 4, 5, 6, 8, 10];

export const MIN_FILMS = 2;
export const COMPARE_RANGE = { min: 2, max: 3 };

export const STRIP_DAYS = 7;
export const MAX_FAVOURITES = 20;
export const MAX_SAVED_PLANS = 200;
export const FRESH_MINUTES = 10;

/** Fewer seats than this take the warning colour. */
export const FEW_SEATS = 10;
