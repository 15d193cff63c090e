import type { Problem } from './problem';

export const NO_FILM = 0;
export const EVERY_FILM = ~NO_FILM;

// Each tracked film tightens the bounds and nearly doubles the tables. These were measured, and change the
// speed only.
export const MAX_TRACKED = 10;
const MAX_TRACKED_AT_FIRST = 6;
const MAX_TRACKED_WITH_LATE_FILMS = 4;
const POPULAR_PLACES = 0.7;
const AMPLE_SPARE_FILMS = 3;

/**
 * Films as the tables see them: a bit for each tracked film and, above those, one more bit for every other
 * film. With A and B tracked, the films B, X and Y are 0b1110, and so are B, X and Z.
 */
export type FilmSet = number;

/** By film. All untracked films have the bit above the tracked ones. */
export function assignBits({ runs }: Problem, trackedFilms: readonly number[]): Uint8Array {
  const bitOfFilm = new Uint8Array(runs.length).fill(trackedFilms.length);
  trackedFilms.forEach((film, bit) => (bitOfFilm[film] = bit));
  return bitOfFilm;
}

/** Where an untracked film's bit is taken, the sum carries it to the first free one. */
export function addFilm(set: FilmSet, bit: number): FilmSet {
  return set | (set + (1 << bit));
}

/** Films that would fill most of a place in a plan drawn by lot. The tables would count on seeing them twice. */
function listPopularFilms({ runs, slots, longest }: Problem): number[] {
  const many = (POPULAR_PLACES * slots.length) / longest;
  return runs
    .filter(({ showingCount }) => showingCount > many)
    .sort((a, b) => b.showingCount - a.showingCount || a.film - b.film)
    .map(({ film }) => film);
}

/** Short plans that only seem complete end before those that are. They lead unless full ones end earlier still. */
function wouldFalseEndsLead({ weights, longest, maxFilms, earliestEnds }: Problem): boolean {
  const mostInARow = earliestEnds.length - 1;
  return weights.perLastEnd > 0 && (longest < maxFilms || mostInARow < maxFilms + AMPLE_SPARE_FILMS);
}

/** The required films, which have to be tracked and come first, and those likely to lead to dead ends. */
export function chooseTrackedFilms(problem: Problem): number[] {
  const { requiredFilms, slots, longestShortPlan } = problem;
  const tracked = new Set(requiredFilms);
  for (const film of listPopularFilms(problem)) if (tracked.size < MAX_TRACKED_AT_FIRST) tracked.add(film);
  if (wouldFalseEndsLead(problem)) {
    const limit = Math.min(longestShortPlan, MAX_TRACKED_WITH_LATE_FILMS);
    for (let i = slots.length - 1; i >= 0 && tracked.size < limit; i--) tracked.add(slots[i]!.film);
  }
  return [...tracked];
}
