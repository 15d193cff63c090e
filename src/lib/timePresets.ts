import { LAST_MINUTE } from '@cinema/showtimes';

/** Ranges of start times, both ends inclusive. */
export const TIME_PRESETS = {
  allDay: { timeFrom: 0, timeTo: LAST_MINUTE },
  morning: { timeFrom: 0, timeTo: 12 * 60 - 1 },
  afternoon: { timeFrom: 12 * 60, timeTo: 18 * 60 },
  evening: { timeFrom: 18 * 60, timeTo: LAST_MINUTE },
  lateNight: { timeFrom: 22 * 60, timeTo: LAST_MINUTE },
};

export const TIME_PRESET_NAMES = Object.keys(TIME_PRESETS) as (keyof typeof TIME_PRESETS)[];

export const FINISH_PRESETS = [22 * 60, 23 * 60, 24 * 60];

export const MEAL_KINDS = ['lunch', 'dinner'] as const;

export const MEAL_WINDOWS = {
  lunch: { start: 11 * 60 + 30, end: 14 * 60 + 30 },
  dinner: { start: 17 * 60 + 30, end: 20 * 60 + 30 },
};
