import type { Problem } from './problem';

/** Step indexes before which nothing can follow a plan, so that no cost table is filled further back. */
type FirstReachable = { byFilmCount: number[]; byFilmSeen: Uint16Array };

export function listFirstReachable({ steps, mostFilms, filmsInDay }: Problem): FirstReachable {
  const byFilmCount = [0];
  for (let count = 0; count < mostFilms; count++) {
    let first = steps.length;
    for (let i = byFilmCount[count]!; i < first; i++) first = Math.min(first, steps[i]!.followFrom);
    byFilmCount.push(first);
  }

  const byFilmSeen = new Uint16Array(filmsInDay).fill(steps.length);
  for (const { film, followFrom } of steps) if (followFrom < byFilmSeen[film]!) byFilmSeen[film] = followFrom;
  return { byFilmCount, byFilmSeen };
}
