import type { Bounds } from './bounds';
import { findFilmToAdd } from './completion';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';
import { offer, type Shortlist, type Trail } from './shortlist';
import type { Stage } from './stage';

export type DeadEnds = { left: number; byFilm: Uint32Array };

export function walk(
  problem: Problem,
  { start, places }: Bounds,
  floor: number,
  ceiling: number,
  shortlist: Shortlist,
  deadEnds: DeadEnds,
): number {
  const { steps, filmsInDay, filmsToHold } = problem;
  const { perLastEnd } = problem.weights;
  const stepCount = problem.slots.length;
  const isInPlan = new Uint8Array(filmsInDay);
  const { byFilm } = deadEnds;
  let leastSkipped = Infinity;

  function extend(stage: Stage, before: Trail | null, spent: number, from: number, to: number): void {
    const { next, leastIfTaken, nextCheaper, perStart } = stage;
    for (let i = from; i < to; i++) {
      const bound = spent + leastIfTaken[i]!;
      if (bound >= ceiling) {
        if (bound < leastSkipped) leastSkipped = bound;
        i = nextCheaper[i]! - 1;
        continue;
      }

      const step = steps[i]!;
      const { slot } = step;
      const { film } = slot;
      if (isInPlan[film]) {
        byFilm[film]!++;
        if (--deadEnds.left < 0) return;
        continue;
      }

      const after = next[places[film]!]!;
      if (after.isFull) {
        if (bound >= floor) {
          offer(shortlist, slot, before, bound);
          if (shortlist.cutoff < ceiling) ceiling = shortlist.cutoff;
        }
        continue;
      }
      const arrived = spent + slot.start * perStart;
      isInPlan[film] = 1;
      const films = after.canEnd && filmsToHold[i];
      if (films) {
        const rank = arrived + slot.end * perLastEnd + after.costOfMissingFilms;
        const filmToAdd = findFilmToAdd(films, isInPlan);
        if (filmToAdd !== undefined) {
          if (rank < ceiling && places[filmToAdd] === next.length - 1) {
            byFilm[filmToAdd]!++;
            if (--deadEnds.left < 0) return;
          }
        } else if (rank >= ceiling) {
          if (rank < leastSkipped) leastSkipped = rank;
        } else {
          if (rank >= floor) {
            offer(shortlist, slot, before, rank);
            if (shortlist.cutoff < ceiling) ceiling = shortlist.cutoff;
          }
          isInPlan[film] = 0;
          continue;
        }
      }
      if (after.canGrow) {
        const trail = { slot, before };
        const left = arrived - slot.end * PER_MINUTE_WAITED;
        if (step.beforeMeal.length > 0)
          for (const index of step.beforeMeal) extend(after, trail, left, index, index + 1);
        extend(after, trail, left, step.followFrom, stepCount);
        if (deadEnds.left < 0) return;
      }
      isInPlan[film] = 0;
    }
  }

  extend(start!, null, 0, 0, stepCount);
  return leastSkipped;
}
