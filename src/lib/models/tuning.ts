import { COUNT_FILTERS, SORTS } from '@cinema/planner';
import { chainSchema, cinemaSchema, dateSchema, instantSchema, LAST_MINUTE } from '@cinema/showtimes';
import { z } from 'zod';

import { BREAK_RANGE, FILMS_RANGE } from '../limits';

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

export const filmFilterSchema = z.object({
  chain: chainSchema,
  filmId: z.string(),
  filmTitle: z.string(),
  filmTitleEn: z.string().optional(),
  mode: z.enum(['must', 'exclude']),
  updatedAt: instantSchema,
});

export type PlannerState = z.infer<typeof plannerStateSchema>;
export type ResultView = z.infer<typeof resultViewSchema>;
export type FilmFilter = z.infer<typeof filmFilterSchema>;
export type Film = Pick<FilmFilter, 'filmId' | 'filmTitle' | 'filmTitleEn'>;
export type TimeRange = Pick<PlannerState, 'timeFrom' | 'timeTo'>;
