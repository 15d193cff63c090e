import { placeMeal } from '@cinema/planner';
import type { Cinema, Showing } from '@cinema/showtimes';

import type { FetchSnapshot, Plan } from '@/lib/models';

import { extendFilmOrder } from '../snapshots/films';
import type { NamedMeal } from '../tuning/rules/mealRules';
import { type Span, toSpan } from './spans';

/** Takes the ids of the day's showings, or whole showings, which the day need not list. Both in order. */
export type PlanMaker = (source: { showingIds: readonly string[] } | { showings: Showing[] }) => Plan;

// Films overlap only after a chain has moved the end of one.
function sumWaiting(spans: readonly Span[]): number {
  return spans.slice(1).reduce((wait, { start }, index) => wait + Math.max(0, start - spans[index]!.end), 0);
}

/** Takes the meals last, so that tuning repeats none of the work on the day's showings. */
export function createPlanMaker(
  cinema: Cinema,
  snapshot: FetchSnapshot,
  unlistedPins: readonly Showing[],
): (meals: readonly NamedMeal[]) => PlanMaker {
  const showingsById = new Map(
    [...snapshot.showings, ...unlistedPins].map((showing) => [showing.id, showing]),
  );
  const dayOrder = extendFilmOrder(snapshot.filmOrder, unlistedPins);
  return (meals) => (source) => {
    const isWhole = 'showings' in source;
    const showings = isWhole ? source.showings : source.showingIds.map((id) => showingsById.get(id)!);
    const filmOrder = isWhole ? extendFilmOrder(dayOrder, showings) : dayOrder;
    const spans = showings.map(toSpan);
    return {
      cinema,
      date: snapshot.date,
      showings,
      colorIndexes: showings.map(({ filmId }) => filmOrder.indexOf(filmId)),
      totalWaitMin: sumWaiting(spans),
      meals: meals.flatMap((meal) => {
        const place = placeMeal(spans, meal);
        return place ? { kind: meal.kind, ...place } : [];
      }),
      seatsReadAt: snapshot.fetchedAt,
    };
  };
}
