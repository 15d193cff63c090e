import type { Problem } from './problem';

/** The films whose presence in a plan the bounds remember. */
export function chooseTrackedFilms(problem: Problem): number[] {
  const { steps, mustFilms, lastChances, mostFilms, maxFilms } = problem;
  const tracked = new Set(mustFilms);

  // A plan ends short of `maxFilms` only if it holds every film that could follow: those that play latest.
  const longestShortPlan = Math.min(mostFilms, maxFilms - 1);
  for (const { film } of lastChances) {
    if (tracked.size >= longestShortPlan) break;
    tracked.add(film);
  }
  const counts = new Uint16Array(problem.filmsInDay);
  for (const { film } of steps) counts[film]!++;
  for (const { film } of lastChances)
    if (counts[film]! > steps.length / 7 && tracked.size < 7) tracked.add(film);
  return [...tracked];
}
