import type { Day, Slot } from './day';
import type { PlanQuery } from './types';

/** The showings that a plan may use, in the day's order. */
export function listAllowed(day: Day, query: PlanQuery): Slot[] {
  const { timeFrom, timeTo, notBefore, excludeSoldOut, dayPassOnly } = query;
  const earliest = Math.max(timeFrom, notBefore ?? timeFrom);
  const excluded = new Set(query.excludedFilmIds);
  return day.slots.filter(
    ({ showing, start }) =>
      start >= earliest &&
      start <= timeTo &&
      !(excludeSoldOut && showing.soldOut) &&
      !(dayPassOnly && showing.dayPassEligible !== true) &&
      !excluded.has(showing.filmId),
  );
}

/** The index of the first slot that starts at `minute` or later; `slots.length` if none does. */
export function findFirstFrom(slots: readonly Slot[], minute: number): number {
  let low = 0;
  let high = slots.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slots[middle]!.start < minute) low = middle + 1;
    else high = middle;
  }
  return low;
}
