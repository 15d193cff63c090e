import { chooseNextBand, findLeast, FIRST_BAND, listBelow } from './bands';
import type { Bounds } from './bounds';
import { keep, makeKeeper, trimToBest } from './keeper';
import type { Problem } from './problem';
import { getWait } from './rank';
import type { Stage } from './stage';
import type { Combination } from './types';

/** The best plans in order, or the film whose repeats made the walk give up. */
type Outcome = { plans: Combination[] } | { repeatedFilm: number };

/**
 * Walks depth first, once for each band of ranks from `floor` up to `ceiling`, until `wanted` plans are found
 * or none are left. Gives up when one film has led to `patience` dead ends by repeating.
 */
export function walk(problem: Problem, { start, tracks }: Bounds, wanted: number, patience: number): Outcome {
  const { steps, filmsInDay } = problem;
  const stepCount = steps.length;
  const keeper = makeKeeper<Combination>(wanted);
  const path: string[] = [];
  const isOnPath = new Uint8Array(filmsInDay);
  const repeats = new Uint32Array(filmsInDay);
  let repeatedFilm: number | undefined;
  let firstStart = '';
  let floor = 0;
  let ceiling = 0;
  let leastSkipped = Infinity;

  // Tries the steps from `from` up to `to` as film number `filmCount`.
  function extend(stage: Stage, filmCount: number, spent: number, from: number, to: number): void {
    const { next, leastVia, nextCheaper } = stage;
    for (let i = from; i < to;) {
      const bound = spent + leastVia[i]!;
      if (bound >= ceiling) {
        if (bound < leastSkipped) leastSkipped = bound;
        i = nextCheaper[i]!;
        continue;
      }

      const { showing, film, followFrom, cost } = steps[i++]!;
      if (isOnPath[film]) {
        if (++repeats[film]! < patience) continue;
        repeatedFilm = film;
        ceiling = -Infinity;
        return;
      }

      const after = next[tracks[film]!]!;
      path[filmCount - 1] = showing.id;
      if (followFrom < after.completeFrom) {
        isOnPath[film] = 1;
        extend(after, filmCount + 1, spent + cost, followFrom, stepCount);
        isOnPath[film] = 0;
      } else if (bound >= floor) {
        // The plan is complete, so its bound is its rank.
        const showingIds = path.slice(0, filmCount);
        const totalWaitMin = getWait(bound);
        keep(keeper, { showingIds, filmCount, totalWaitMin, firstStart, lastEnd: showing.end }, bound);
        if (keeper.cutoff < ceiling) ceiling = keeper.cutoff;
      }
    }
  }

  // By opening step: no plan that is yet to be found ranks better than this.
  const bestLeft = start.leastVia.map((cost, index) => steps[index]!.costAsFirst + cost);
  let band = FIRST_BAND;
  let found = 0;
  while (found < wanted) {
    floor = findLeast(bestLeft);
    if (floor === Infinity) break;
    ceiling = floor + band;
    for (const opening of listBelow(bestLeft, ceiling)) {
      if (bestLeft[opening]! >= ceiling) break;
      firstStart = steps[opening]!.showing.start;
      leastSkipped = Infinity;
      extend(start, 1, steps[opening]!.costAsFirst, opening, opening + 1);
      bestLeft[opening] = leastSkipped;
    }
    if (repeatedFilm !== undefined) return { repeatedFilm };

    const gained = keeper.items.length - found;
    found += gained;
    band = chooseNextBand(band, gained, wanted - found);
  }
  return { plans: trimToBest(keeper) };
}
