import type { Step } from './problem';

/** For a plan at some stage, what finishing it costs at the least. Each array is by step index. */
type CostTable = {
  /** If that step is taken next. */
  leastVia: Float64Array;

  /** If that step or any later one is taken next. One longer than the steps. */
  leastFrom: Float64Array;

  /** The first later step with a lower `leastVia`; the number of steps if there is none. */
  nextCheaper: Uint16Array;
};

/** All that the bounds know of a plan so far: how many films it has, and which tracked films among them. */
export type Stage = CostTable & {
  /** The stage that one more film leads to, by that film's track. */
  next: Stage[];

  /** The plan is complete if its last step's `followFrom` is at least this. */
  completeFrom: number;
  costOfMissingFilms: number;
};

export function makeCostTable(stepCount: number): CostTable {
  return {
    leastVia: new Float64Array(stepCount),
    leastFrom: new Float64Array(stepCount + 1),
    nextCheaper: new Uint16Array(stepCount),
  };
}

/** Fills a stage's table back to the step at `from`. The tables of its next stages are already filled. */
export function fillCostTable(stage: Stage, steps: readonly Step[], tracks: Uint8Array, from: number): void {
  const { next, leastVia, leastFrom, nextCheaper } = stage;
  const stepCount = steps.length;
  let least = Infinity;
  leastFrom[stepCount] = least;
  for (let i = stepCount - 1; i >= from; i--) {
    const step = steps[i]!;
    const { followFrom } = step;
    const after = next[tracks[step.film]!]!;
    let cost = step.cost;
    if (followFrom >= after.completeFrom) cost += step.costAsLast + after.costOfMissingFilms;
    else cost += after.leastFrom[followFrom]!;

    let cheaper = stepCount;
    if (cost <= least) {
      least = cost;
    } else {
      cheaper = i + 1;
      while (leastVia[cheaper]! >= cost) cheaper = nextCheaper[cheaper]!;
    }
    leastVia[i] = cost;
    leastFrom[i] = least;
    nextCheaper[i] = cheaper;
  }
}
