import type { Showing } from '@cinema/showtimes';

import { toMinutes } from '../../showtimes/src/minutes';

/** A showing in numbers: minutes of the business date, and its film counted from 0. */
export type Slot = { showing: Showing; film: number; start: number; end: number };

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
