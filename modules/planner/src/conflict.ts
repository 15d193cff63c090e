import type { Allowed } from './allowed';
import { findEarliestEnd } from './slots';
import type { PlanQuery } from './types';

/** Required films that fit in no order but would without any one of them. Empty when all of them fit. */
export function findConflict({ slots, requiredFilmIds }: Allowed, query: PlanQuery): string[] {
  // One film more than a plan holds is sure to contain a conflict.
  const filmIds = requiredFilmIds.slice(0, query.maxFilms + 1);
  const slotsByFilm = filmIds.map((id) => slots.filter(({ showing }) => showing.filmId === id));

  // A set of films is a bit mask, and `freeAt[set]` is the earliest that another film could follow them all.
  const freeAt = [-Infinity];
  for (let set = 1; set < 1 << filmIds.length; set++) {
    let end = Infinity;
    for (let last = 0; last < filmIds.length; last++) {
      const bit = 1 << last;
      if (set & bit) end = Math.min(end, findEarliestEnd(slotsByFilm[last]!, freeAt[set - bit]!));
    }

    // Every subset is a smaller number and has fitted, so the first set to fail is minimal.
    if (end === Infinity) return filmIds.filter((_, index) => set & (1 << index));
    freeAt.push(end + query.breakMin);
  }
  return filmIds.length > query.maxFilms ? filmIds : [];
}
