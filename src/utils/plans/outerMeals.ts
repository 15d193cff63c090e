import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';
import { formatSpan } from './spans';

/** The meals that follow `gap` films, each with the time that is free for it. */
export function describeMeals({ meals }: Plan, gap: number, { t }: Wording): string | null {
  const held = meals.filter((meal) => meal.gap === gap);
  return held.map((meal) => `${t(`plan.meals.${meal.kind}`)} ${formatSpan(meal)}`).join(', ') || null;
}

/** The meals before the first film and after the last. */
export function describeOuterMeals(plan: Plan, wording: Wording): Record<'before' | 'after', string | null> {
  return {
    before: describeMeals(plan, 0, wording),
    after: describeMeals(plan, plan.showings.length, wording),
  };
}
