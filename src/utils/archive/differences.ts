import type { Showing } from '@cinema/showtimes';
import isEqual from 'fast-deep-equal';

import type { Plan } from '@/lib/models';

/** `showings` are the saved copy's. */
type CopyDifference = { showings: Showing[]; hasOtherMeals: boolean };

// Not the number of seats, which changes with every fetch.
function listFacts({ start, end, format, screen, soldOut }: Showing): unknown[] {
  return [start, end, format, screen, soldOut];
}

function listMealPlaces({ meals }: Plan): unknown[] {
  return meals.map(({ kind, gap }) => [kind, gap]);
}

/** How a saved copy differs from a plan of the same showings. Null if it does not. */
export function findCopyDifference(copy: Plan, plan: Plan): CopyDifference | null {
  const showings = copy.showings.filter(
    (showing, index) => !isEqual(listFacts(showing), listFacts(plan.showings[index]!)),
  );
  const hasOtherMeals = !isEqual(listMealPlaces(copy), listMealPlaces(plan));
  return showings.length > 0 || hasOtherMeals ? { showings, hasOtherMeals } : null;
}

/** The showings that set a plan apart from the plans that it partly repeats. */
export function listDifferingIds(plan: Plan, plans: readonly Plan[]): string[] {
  const ids = plan.showings.map(({ id }) => id);
  const alike = plans
    .map(({ showings }) => showings.map(({ id }) => id))
    .filter((others) => others.some((id) => ids.includes(id)));
  return ids.filter((id) => alike.some((others) => !others.includes(id)));
}
