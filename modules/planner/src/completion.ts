// Is this draft complete? It is when it is full, or holds every film that can follow its last step.
// `findFilmToAdd` answers for a draft, and `mayBeComplete` as far as a stage can tell.
import { type Draft, holdsFilm } from './draft';
import type { Problem } from './problem';
import type { Step, Steps } from './steps';
import { addFilm, EVERY_FILM, type FilmSet, NO_FILM } from './tracking';

/** The films that can follow a step. Left out where they are more than a short plan holds. */
export type LaterFilms = readonly number[] | undefined;

export type Ending = {
  isFull: boolean;

  /** A draft cannot end on a step that asks it to hold any of these. */
  lacking: FilmSet;
};

/** By step. */
export function listLaterFilms({ steps, slots }: Steps, longestShortPlan: number): LaterFilms[] {
  function include(films: LaterFilms, { film }: Step): LaterFilms {
    if (!films || films.includes(film)) return films;
    return films.length < longestShortPlan ? films.concat(film) : undefined;
  }

  const filmsFrom = new Array<LaterFilms>(slots.length + 1);
  let first = slots.length;
  filmsFrom[first] = [];
  for (; first > 0 && filmsFrom[first]; first--)
    filmsFrom[first - 1] = include(filmsFrom[first], steps[first - 1]!);

  return steps.map(({ followFrom, beforeMeal }) => {
    if (followFrom < first) return undefined;
    let films = filmsFrom[followFrom];
    if (beforeMeal) for (const next of beforeMeal) films = include(films, steps[next]!);
    return films;
  });
}

/** A film that could still be added after `draft` and `lastStep`, if they are not full. */
export function findFilmToAdd(
  draft: Draft,
  lastStep: Step,
  laterFilms: readonly number[],
): number | undefined {
  for (let i = 0; i < laterFilms.length; i++) {
    const film = laterFilms[i]!;
    if (film !== lastStep.film && !holdsFilm(draft, film)) return film;
  }
  return undefined;
}

/** By step: what a short plan holds if it ends there, which is that step's film and the later ones. */
export function listSetsToHold({ steps, laterFilms }: Problem, bitOfFilm: Uint8Array): Int32Array {
  const sets = new Int32Array(steps.length).fill(EVERY_FILM);
  for (let i = laterFilms.length - 1; i >= 0; i--) {
    const films = laterFilms[i];
    if (!films) continue;
    const ownFilm = steps[i]!.film;
    let set = addFilm(NO_FILM, bitOfFilm[ownFilm]!);
    for (const film of films) if (film !== ownFilm) set = addFilm(set, bitOfFilm[film]!);
    sets[i] = set;
  }
  return sets;
}

/** Too few films, or a required one missing, can end nowhere. A full plan can end anywhere. */
export function makeEnding(problem: Problem, held: FilmSet, filmCount: number, requiredLeft: number): Ending {
  if (filmCount < problem.shortest || requiredLeft > 0) return { isFull: false, lacking: EVERY_FILM };
  const isFull = filmCount === problem.maxFilms;
  return { isFull, lacking: isFull ? NO_FILM : ~held };
}

export function mayBeComplete({ lacking }: Ending, setToHold: FilmSet): boolean {
  return !(lacking & setToHold);
}
