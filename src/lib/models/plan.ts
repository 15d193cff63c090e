import { cinemaSchema, dateSchema, instantSchema, showingSchema } from '@cinema/showtimes';
import { z } from 'zod';

import { FILMS_RANGE } from '../limits';

export const savedPlanSchema = z.object({
  id: z.string(),
  cinema: cinemaSchema,
  date: dateSchema,
  showings: z.array(showingSchema).min(FILMS_RANGE.min),
  colorIndexes: z.array(z.int().nonnegative()),
  totalWaitMin: z.int().nonnegative(),
  savedAt: instantSchema,
});

export type SavedPlan = z.infer<typeof savedPlanSchema>;

/** A combination with everything needed to show it away from its snapshot. */
export type Plan = Omit<SavedPlan, 'id' | 'savedAt'>;
