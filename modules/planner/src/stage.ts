import { type Ending, mayBeComplete } from './completion';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';

/** What finishing a draft costs at the least, by the index of its next step. `Infinity` if it cannot be done. */
type CostTable = {
  leastIfTaken: Float64Array;

  /** The least `leastIfTaken` among the ordinary steps from this one on. */
  leastFrom: Float64Array;

  /**
   * The first later step with a lower `leastIfTaken`. When a step costs too much, so do all up to that one, and
   * the walk passes over a day's steps in two or three jumps.
   */
  nextCheaper: Uint16Array;
};

export type Stage = CostTable &
  Ending & {
    /** The stage that one more film leads to, by that film's bit. Null where no plan lies that way. */
    next: (Stage | null)[];
    filmCount: number;

    /** The cost of each minute of the next step's start. */
    perStart: number;
    costOfMissingFilms: number;
  };

/** How the tables see the films and the steps, given which films are tracked. */
export type Tracking = { bitOfFilm: Uint8Array; setsToHold: Int32Array };

export function makeCostTable(stepCount: number): CostTable {
  return {
    leastIfTaken: new Float64Array(stepCount).fill(Infinity),
    leastFrom: new Float64Array(stepCount + 1).fill(Infinity),
    nextCheaper: new Uint16Array(stepCount).fill(stepCount),
  };
}

function findLeastAmong({ leastIfTaken }: CostTable, indexes: readonly number[]): number {
  let least = Infinity;
  for (const index of indexes) if (leastIfTaken[index]! < least) least = leastIfTaken[index]!;
  return least;
}

/** Fills a stage's table from `to` back to `from`. The tables of its next stages are already filled. */
export function fillCostTable(
  stage: Stage,
  problem: Problem,
  tracking: Tracking,
  from: number,
  to: number,
): void {
  const { next, leastIfTaken, leastFrom, nextCheaper, perStart } = stage;
  const { steps } = problem;
  const { perLastEnd } = problem.weights;
  const { bitOfFilm, setsToHold } = tracking;
  let least = Infinity;
  for (let i = to - 1; i >= from; i--) {
    const step = steps[i]!;
    const after = next[bitOfFilm[step.film]!];
    let cost = Infinity;
    if (after) {
      const { end, beforeMeal } = step;
      let rest = after.leastFrom[step.followFrom]!;
      if (beforeMeal) rest = Math.min(rest, findLeastAmong(after, beforeMeal));
      const goingOn = rest - end * PER_MINUTE_WAITED;
      const ending = mayBeComplete(after, setsToHold[i]!)
        ? end * perLastEnd + after.costOfMissingFilms
        : Infinity;
      cost = step.start * perStart + (ending < goingOn ? ending : goingOn);
      leastIfTaken[i] = cost;
    }

    if (cost <= least) {
      least = cost;
    } else {
      let cheaper = i + 1;
      while (leastIfTaken[cheaper]! >= cost) cheaper = nextCheaper[cheaper]!;
      nextCheaper[i] = cheaper;
    }
    leastFrom[i] = least;
  }
}
