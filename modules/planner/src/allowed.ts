import type { Day } from './day';
import type { Slot } from './slots';
import type { PlanQuery } from './types';

export type Allowed = {
  /** The showings that a plan may use, in the day's order. */
  slots: Slot[];

  /** The must films, then those of the pins, each once. */
  requiredFilmIds: string[];
};

/** Applies a query's filters and pins. A pin passes every filter and shuts out its film's other showings. */
export function listAllowed(day: Day, query: PlanQuery): Allowed {
  const { timeFrom, timeTo, notBefore, excludeSoldOut, dayPassOnly, minSeats = 0 } = query;
  const earliest = Math.max(timeFrom, notBefore ?? timeFrom);
  const finishBy = query.finishBy ?? Infinity;
  const excluded = new Set(query.excludedFilmIds);
  const dropped = new Set(query.droppedShowingIds);
  const pinned = new Set(query.pinnedShowingIds);
  const pinnedFilmIds = day.slots
    .filter(({ showing }) => pinned.has(showing.id))
    .map(({ showing }) => showing.filmId);
  const slots = day.slots.filter(({ showing, start, end }) =>
    pinnedFilmIds.includes(showing.filmId)
      ? pinned.has(showing.id)
      : start >= earliest &&
        start <= timeTo &&
        end <= finishBy &&
        (showing.seatsLeft ?? minSeats) >= minSeats &&
        !(excludeSoldOut && showing.soldOut) &&
        !(dayPassOnly && showing.dayPassEligible !== true) &&
        !excluded.has(showing.filmId) &&
        !dropped.has(showing.id),
  );
  return { slots, requiredFilmIds: [...new Set([...query.mustFilmIds, ...pinnedFilmIds])] };
}
