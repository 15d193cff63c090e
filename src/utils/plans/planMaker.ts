import { type Combination, placeMeal } from '@cinema/planner';
import type { Cinema, Showing } from '@cinema/showtimes';

import type { FetchSnapshot, Plan } from '@/lib/models';

import { extendFilmOrder } from '../snapshots/films';
import type { NamedMeal } from '../tuning/rules/mealRules';
import { toSpan } from './spans';

export type PlanMaker = (combination: Pick<Combination, 'showingIds'>) => Plan;

/** Takes the meals last, so that tuning repeats none of the work on the day's showings. */
export function createPlanMaker(
  cinema: Cinema,
  snapshot: FetchSnapshot,
  unlistedPins: readonly Showing[],
): (meals: readonly NamedMeal[]) => PlanMaker {
  const showingsById = new Map(
    [...snapshot.showings, ...unlistedPins].map((showing) => [showing.id, showing]),
  );
  const filmOrder = extendFilmOrder(snapshot.filmOrder, unlistedPins);
  return (meals) =>
    ({ showingIds }) => {
      const showings = showingIds.map((id) => showingsById.get(id)!);
      const spans = showings.map(toSpan);
      return {
        cinema,
        date: snapshot.date,
        showings,
        colorIndexes: showings.map(({ filmId }) => filmOrder.indexOf(filmId)),
        totalWaitMin: spans.slice(1).reduce((wait, { start }, index) => wait + start - spans[index]!.end, 0),
        meals: meals.flatMap((meal) => {
          const place = placeMeal(spans, meal);
          return place ? { kind: meal.kind, ...place } : [];
        }),
        seatsReadAt: snapshot.fetchedAt,
      };
    };
}
