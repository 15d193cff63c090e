import { COUNT_FILTERS, SORTS } from '@cinema/planner';
import {
  chainSchema,
  cinemaSchema,
  dateSchema,
  instantSchema,
  LAST_MINUTE,
  showingSchema,
} from '@cinema/showtimes';
import { z } from 'zod';

import { BREAK_RANGE, FILMS_RANGE } from './limits';

export const LANGUAGES = ['ko', 'en'] as const;

const minuteSchema = z.int().min(0).max(LAST_MINUTE);

// Records hold the whole cinema, so they still read after the cinema list is cleared.
export const plannerStateSchema = z.object({
  cinema: cinemaSchema.nullable(),
  date: dateSchema,
  timeFrom: minuteSchema,
  timeTo: minuteSchema,
  breakMin: z.int().min(BREAK_RANGE.min).max(BREAK_RANGE.max),
  excludeSoldOut: z.boolean(),
  dayPassOnly: z.boolean(),
  maxFilms: z.int().min(FILMS_RANGE.min).max(FILMS_RANGE.max),
});

export const resultViewSchema = z.object({
  sort: z.enum(SORTS),
  countFilter: z.enum(COUNT_FILTERS),
  showAllOfCount: z.boolean(),
});

export const favouriteCinemaSchema = z.object({ cinema: cinemaSchema, addedAt: instantSchema });

export const filmFilterSchema = z.object({
  chain: chainSchema,
  filmId: z.string(),
  filmTitle: z.string(),
  filmTitleEn: z.string().optional(),
  mode: z.enum(['must', 'exclude']),
  updatedAt: instantSchema,
});

export const fetchSnapshotSchema = z.object({
  cinemaId: z.string(),
  date: dateSchema,
  fetchedAt: instantSchema,
  status: z.enum(['ok', 'partial']),
  showings: z.array(showingSchema),

  // A film's place here picks its colour, and holds across refetches.
  filmOrder: z.array(z.string()),
});

export const savedPlanSchema = z.object({
  id: z.string(),
  cinema: cinemaSchema,
  date: dateSchema,
  showings: z.array(showingSchema).min(FILMS_RANGE.min),
  colorIndexes: z.array(z.int().nonnegative()),
  totalWaitMin: z.int().nonnegative(),
  savedAt: instantSchema,
});

export const adConsentSchema = z.enum(['unknown', 'granted', 'denied']);

export type Language = (typeof LANGUAGES)[number];
export type PlannerState = z.infer<typeof plannerStateSchema>;
export type ResultView = z.infer<typeof resultViewSchema>;
export type FilmFilter = z.infer<typeof filmFilterSchema>;
export type FetchSnapshot = z.infer<typeof fetchSnapshotSchema>;
export type SavedPlan = z.infer<typeof savedPlanSchema>;
export type AdConsent = z.infer<typeof adConsentSchema>;

/** A combination with everything needed to show it away from its snapshot. */
export type Plan = Omit<SavedPlan, 'id' | 'savedAt'>;
export type Film = Pick<FilmFilter, 'filmId' | 'filmTitle' | 'filmTitleEn'>;
export type TimeRange = Pick<PlannerState, 'timeFrom' | 'timeTo'>;
