import { cinemaSchema, dateSchema, instantSchema, showingSchema } from '@cinema/showtimes';
import * as z from 'zod/mini';

import { MIN_FILMS } from '../limits';
import { MEAL_KINDS } from '../timePresets';

/** The free stretch that holds a meal, in minutes of the business date. `gap` counts the films before it. */
const planMealSchema = z.object({ kind: z.enum(MEAL_KINDS), gap: z.int(), start: z.int(), end: z.int() });

export const savedPlanSchema = z.object({
  id: z.string(),
  cinema: cinemaSchema,
  date: dateSchema,
  showings: z.array(showingSchema).check(z.minLength(MIN_FILMS)),
  colorIndexes: z.array(z.int().check(z.nonnegative())),
  totalWaitMin: z.int().check(z.nonnegative()),
  meals: z.array(planMealSchema),

  // Null where it is not known.
  seatsReadAt: z.nullable(instantSchema),
  savedAt: instantSchema,
});

export type PlanMeal = z.infer<typeof planMealSchema>;
export type MealKind = PlanMeal['kind'];
export type SavedPlan = z.infer<typeof savedPlanSchema>;

/** A combination with everything needed to show it away from its snapshot. */
export type Plan = Omit<SavedPlan, 'id' | 'savedAt'>;
