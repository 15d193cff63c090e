import { computeBounds } from './bounds';
import type { Problem } from './problem';
import type { Combination } from './types';
import { walk } from './walk';

// Each tracked film tightens the bounds and nearly doubles their size.
const MOST_TRACKED_AT_FIRST = 6;
const MOST_TRACKED = 10;
const DOMINANT_SHARE = 1 / 4;
const LEAST_PATIENCE = 1000;

function listDominantFilms({ steps, filmsInDay, lastChances }: Problem): number[] {
  const showingCounts = new Uint16Array(filmsInDay);
  for (const { film } of steps) showingCounts[film]!++;
  const many = steps.length * DOMINANT_SHARE;
  return lastChances.filter(({ film }) => showingCounts[film]! > many).map(({ film }) => film);
}

function chooseTrackedFilms(problem: Problem): number[] {
  const { mustFilms, lastChances, fewestFilms, mostFilms, maxFilms } = problem;
  const tracked = new Set(mustFilms);

  // Needed for exactness: a plan ends short of `maxFilms` only if it holds the must films and every film
  // that could follow it, and those are the films that play latest.
  const longestShortPlan = fewestFilms < maxFilms ? Math.min(mostFilms, maxFilms - 1) : 0;
  for (const { film } of lastChances) {
    if (tracked.size >= longestShortPlan) break;
    tracked.add(film);
  }

  // For speed only: the bounds would count on seeing these twice.
  for (const film of listDominantFilms(problem)) if (tracked.size < MOST_TRACKED_AT_FIRST) tracked.add(film);
  return [...tracked];
}

/** The best `wanted` plans, in order. Starts again with tighter bounds when one film keeps misleading them. */
export function search(problem: Problem, wanted: number): Combination[] {
  const trackedFilms = chooseTrackedFilms(problem);
  for (;;) {
    const bounds = computeBounds(problem, trackedFilms);

    // Dead ends may cost about as much as new bounds would.
    const fairPatience = LEAST_PATIENCE + (bounds.stageCount * problem.steps.length) / 4;
    const outcome = walk(
      problem,
      bounds,
      wanted,
      trackedFilms.length < MOST_TRACKED ? fairPatience : Infinity,
    );
    if ('plans' in outcome) return outcome.plans;
    trackedFilms.push(outcome.repeatedFilm);
  }
}
