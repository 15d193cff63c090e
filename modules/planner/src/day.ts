import type { Showing } from '@cinema/showtimes';
import { toMinutes } from '@cinema/showtimes/minutes';

import type { Slot } from './slots';

export type Day = {
  /** By start, then end, then id, so that no answer depends on the order of the input. */
  slots: readonly Slot[];
  slotsById: ReadonlyMap<string, Slot>;
  filmsById: ReadonlyMap<string, number>;
};

function compareSlots(a: Slot, b: Slot): number {
  return a.start - b.start || a.end - b.end || (a.showing.id < b.showing.id ? -1 : 1);
}

/** Does the work that no query changes. Call it only when the showings change. */
export function prepareDay(showings: readonly Showing[]): Day {
  const filmIds = [...new Set(showings.map(({ filmId }) => filmId))].sort();
  const filmsById = new Map(filmIds.map((filmId, film) => [filmId, film]));
  const slots = showings.map((showing) => ({
    showing,
    film: filmsById.get(showing.filmId)!,
    start: toMinutes(showing.date, showing.start),
    end: toMinutes(showing.date, showing.end),
  }));
  slots.sort(compareSlots);
  return { slots, slotsById: new Map(slots.map((slot) => [slot.showing.id, slot])), filmsById };
}

/** By film: 1 for those named. Quicker to look up than a set of ids. */
export function markFilms({ filmsById }: Day, filmIds: readonly string[]): Uint8Array {
  const marks = new Uint8Array(filmsById.size);
  for (const filmId of filmIds) {
    const film = filmsById.get(filmId);
    if (film !== undefined) marks[film] = 1;
  }
  return marks;
}
