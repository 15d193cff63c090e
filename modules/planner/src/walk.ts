import type { Bounds } from './bounds';
import type { Slot } from './day';
import { keep, makeKeeper, trimToBest } from './keeper';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';
import type { Stage } from './stage';

const FIRST_BAND = 8 * PER_MINUTE_WAITED;

/** A plan, read from its last showing backwards, so that plans share their beginnings. */
export type Trail = { slot: Slot; before: Trail | null };

/** The best plans in order, or the film whose repeats made the walk give up. */
export type Outcome = { plans: Trail[] } | { repeatedFilm: number };

/** The indexes of the steps that can open a plan, most promising first. */
function listOpenings({ leastVia }: Stage): number[] {
  const keeper = makeKeeper<number>(leastVia.length);
  for (let i = 0; i < leastVia.length; i++) if (leastVia[i]! < Infinity) keep(keeper, i, leastVia[i]!);
  return trimToBest(keeper);
}

/** Aims the next band at the plans still missing. This affects speed only: any width gives the same plans. */
function chooseGrowth(gained: number, found: number, missing: number): number {
  const isDryingUp = found > 100 && gained < found / 3;
  return isDryingUp ? 4 : Math.min(2, Math.max(0.5, (0.7 * missing) / gained));
}

/**
 * Walks depth first, once for each band of ranks from `floor` up to `ceiling`, until `wanted` plans are found
 * or none are left. Gives up when one film has led to `patience` dead ends by repeating.
 */
export function walk(problem: Problem, bounds: Bounds, wanted: number, patience: number): Outcome {
  const { steps, filmsInDay } = problem;
  const { start, tracks } = bounds;
  const stepCount = steps.length;
  const keeper = makeKeeper<Trail>(wanted);
  const isInPlan = new Uint8Array(filmsInDay);
  const repeats = new Uint32Array(filmsInDay);
  let repeatedFilm: number | undefined;
  let floor = 0;
  let ceiling = 0;
  let leastSkipped = start.leastFrom[0]!;

  function extend(before: Trail | null, stage: Stage, spent: number, from: number, to: number): void {
    const { next, leastVia, nextCheaper } = stage;
    for (let i = from; i < to;) {
      const bound = spent + leastVia[i]!;
      if (bound >= ceiling) {
        if (bound < leastSkipped) leastSkipped = bound;
        i = nextCheaper[i]!;
        continue;
      }

      const step = steps[i++]!;
      const { slot, film, followFrom } = step;
      const after = next[tracks[film]!]!;
      if (isInPlan[film]) {
        if (++repeats[film]! < patience) continue;
        repeatedFilm = film;
        ceiling = -Infinity;
      } else if (followFrom < after.completeFrom) {
        isInPlan[film] = 1;
        extend(
          { slot, before },
          after,
          (before ? spent : step.costAsFirst) + step.cost,
          followFrom,
          stepCount,
        );
        isInPlan[film] = 0;
      } else if (bound >= floor) {
        // With nothing left to guess, the bound is the plan's rank.
        keep(keeper, { slot, before }, bound);
        if (keeper.cutoff < ceiling) ceiling = keeper.cutoff;
      }
    }
  }

  const openings = listOpenings(start);
  let band = FIRST_BAND;
  let found = 0;
  while (leastSkipped < Infinity && found < wanted) {
    floor = leastSkipped;
    ceiling = floor + band;
    leastSkipped = Infinity;
    for (const opening of openings) {
      extend(null, start, 0, opening, opening + 1);
      if (start.leastVia[opening]! >= ceiling) break;
    }
    if (repeatedFilm !== undefined) return { repeatedFilm };

    const gained = keeper.items.length - found;
    found += gained;
    band *= chooseGrowth(gained, found, wanted - found);
  }
  return { plans: trimToBest(keeper) };
}
