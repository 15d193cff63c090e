import { type Day, markFilms } from './day';
import type { Slot } from './slots';
import type { PlanQuery } from './types';

export type Allowed = {
  /** The showings that a plan may use, in the day's order. */
  slots: Slot[];

  /** The must films, then the pinned ones, each once. */
  requiredFilmIds: string[];
};

/** Applies a query's filters and pins. */
export function listAllowed(day: Day, query: PlanQuery): Allowed {
  const { timeFrom, timeTo, notBefore, excludeSoldOut, dayPassOnly, minSeats = 0 } = query;
  const earliest = Math.max(timeFrom, notBefore ?? timeFrom);
  const finishBy = query.finishBy ?? Infinity;
  const dropped = query.droppedShowingIds?.length ? new Set(query.droppedShowingIds) : null;
  const pins = (query.pinnedShowingIds ?? []).flatMap((id) => day.slotsById.get(id) ?? []);
  const pinnedFilmIds = pins.map(({ showing }) => showing.filmId);

  // Of an excluded or a pinned film only a pin is left, and no filter applies to it.
  const isPinOnly = markFilms(day, [...query.excludedFilmIds, ...pinnedFilmIds]);

  function isAllowed(slot: Slot): boolean {
    const { showing, film, start, end } = slot;
    if (isPinOnly[film]) return pins.includes(slot);
    return (
      start >= earliest &&
      start <= timeTo &&
      end <= finishBy &&
      (showing.seatsLeft ?? minSeats) >= minSeats &&
      !(excludeSoldOut && showing.soldOut) &&
      !(dayPassOnly && showing.dayPassEligible !== true) &&
      !dropped?.has(showing.id)
    );
  }

  return {
    slots: day.slots.filter(isAllowed),
    requiredFilmIds: [...new Set([...query.mustFilmIds, ...pinnedFilmIds])],
  };
}
