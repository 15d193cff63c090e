import type { Bounds, Stage } from './bounds';
import type { Slot } from './day';
import { keep, makeKeeper, trim } from './keeper';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';

/** A plan, read from its last showing backwards. Plans share their beginnings. */
export type Trail = { slot: Slot; before: Trail | null };

export function walkBestPlans(problem: Problem, { start, tracks }: Bounds, wanted: number): Trail[] {
  const { steps } = problem;
  const keeper = makeKeeper<Trail>(wanted);
  const isInPlan = new Uint8Array(problem.filmsInDay);
  let floor = 0;
  let ceiling = 0;
  let leastSkipped = start.leastFrom[0]!;

  function extend(before: Trail | null, stage: Stage, from: number, spent: number): void {
    const { next, leastVia, leastFrom } = stage;
    for (let i = from; ; i++) {
      const rank = spent + leastVia[i]!;
      if (rank >= ceiling) {
        const rest = spent + leastFrom[i]!;
        if (rest >= ceiling) {
          if (rest < leastSkipped) leastSkipped = rest;
          return;
        }
        if (rank < leastSkipped) leastSkipped = rank;
        continue;
      }
      const step = steps[i]!;
      const { film, followFrom } = step;
      if (isInPlan[film]) continue;
      const after = next[tracks[film]!]!;
      if (followFrom < after.completeFrom) {
        isInPlan[film] = 1;
        extend(
          { slot: step.slot, before },
          after,
          followFrom,
          step.cost + (before ? spent : step.costAsFirst),
        );
        isInPlan[film] = 0;
      } else if (rank >= floor) {
        keep(keeper, { slot: step.slot, before }, rank);
        if (keeper.cutoff < ceiling) ceiling = keeper.cutoff;
      }
    }
  }

  let reach = PER_MINUTE_WAITED;
  while (leastSkipped < Infinity && keeper.cutoff === Infinity) {
    const foundBefore = keeper.items.length;
    floor = leastSkipped;
    ceiling = floor + reach;
    leastSkipped = Infinity;
    extend(null, start, 0, 0);
    reach *= keeper.items.length > 3 * foundBefore && keeper.items.length > 30 ? 2 : 8;
  }
  return trim(keeper);
}
