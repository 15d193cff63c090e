import { computeBounds } from './bounds';
import type { Problem } from './problem';
import { drain, makeShortlist } from './shortlist';
import type { Combination } from './types';
import { walk } from './walk';

export function search(problem: Problem, wanted: number): Combination[] {
  const tracked = [...problem.requiredFilms];
  if (wanted > 1)
    for (const { film, showingCount } of problem.runs) {
      if (showingCount > problem.slots.length * 0.25 && tracked.length < 6 && !tracked.includes(film))
        tracked.push(film);
    }
  const plans: Combination[] = new Array(wanted);
  let count = 0;
  let floor = -Infinity;
  while (count < wanted && floor < Infinity) {
    const bounds = computeBounds(problem, tracked);
    floor = Math.max(floor, bounds.start?.leastFrom[0] ?? Infinity);
    const allowance = tracked.length < 10 ? 500 + bounds.size : Infinity;
    const deadEnds = { left: allowance, byFilm: new Uint32Array(problem.filmsInDay) };
    let width = 4 * 8;
    while (count < wanted && floor < Infinity) {
      const shortlist = makeShortlist(wanted - count);
      const nextFloor = walk(problem, bounds, floor, floor + width, shortlist, deadEnds);
      if (deadEnds.left < 0) {
        const most = Math.max(...deadEnds.byFilm);
        const culprits = problem.runs
          .map(({ film }) => film)
          .filter((film) => deadEnds.byFilm[film]! >= most * 0.5)
          .sort((a, b) => deadEnds.byFilm[b]! - deadEnds.byFilm[a]!);
        tracked.push(...culprits.slice(0, Math.min(3, 10 - tracked.length)));
        break;
      }
      const gained = drain(shortlist, plans, count) - count;
      count += gained;
      floor = nextFloor;
      width = Math.ceil(
        width * Math.min(gained < 30 ? 3 : 1.5, Math.max(0.25, (0.5 * (wanted - count)) / gained)),
      );
    }
  }
  plans.length = count;
  return plans;
}
