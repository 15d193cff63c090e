import type { Showing } from '@cinema/showtimes';
import { toMinutes } from '@cinema/showtimes/minutes';

import type { Slot } from './slots';

export type Day = {
  /** By start, then end, then id. Ties between plans follow this order, never the input's. */
  slots: readonly Slot[];
  filmsById: ReadonlyMap<string, number>;
};

function compareSlots(a: Slot, b: Slot): number {
  return a.start - b.start || a.end - b.end || (a.showing.id < b.showing.id ? -1 : 1);
}

/** Does the work that no query changes. Call it once per snapshot. */
export function prepareDay(showings: readonly Showing[]): Day {
  const filmIds = [...new Set(showings.map(({ filmId }) => filmId))].sort();
  const filmsById = new Map(filmIds.map((filmId, film) => [filmId, film]));
  const slots = showings.map((showing) => ({
    showing,
    film: filmsById.get(showing.filmId)!,
    start: toMinutes(showing.date, showing.start),
    end: toMinutes(showing.date, showing.end),
  }));
  return { slots: slots.sort(compareSlots), filmsById };
}
