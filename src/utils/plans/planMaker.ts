import type { Combination } from '@cinema/planner';
import type { Cinema } from '@cinema/showtimes';

import type { FetchSnapshot, Plan } from '@/lib/models';

export type PlanMaker = (combination: Combination) => Plan;

export function createPlanMaker(cinema: Cinema, { date, showings, filmOrder }: FetchSnapshot): PlanMaker {
  const showingsById = new Map(showings.map((showing) => [showing.id, showing]));
  return ({ showingIds, totalWaitMin }) => {
    const chosen = showingIds.map((id) => showingsById.get(id)!);
    const colorIndexes = chosen.map(({ filmId }) => filmOrder.indexOf(filmId));
    return { cinema, date, showings: chosen, colorIndexes, totalWaitMin };
  };
}
