import { type Holding, mayHoldAll } from './completion';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';

export type Stage = Holding & {
  leastIfTaken: Float64Array;
  leastFrom: Float64Array;
  nextCheaper: Uint16Array;
  next: (Stage | null)[];
  canEnd: boolean;
  canGrow: boolean;
  perStart: number;
  costOfMissingFilms: number;
};

export function fillCostTable(
  stage: Stage,
  { steps, filmsToHold, weights }: Problem,
  places: Uint8Array,
  from: number,
  to: number,
): void {
  const { next, leastIfTaken, leastFrom, nextCheaper, perStart } = stage;
  const { perLastEnd } = weights;
  const none = steps.length;
  const untracked = next.length - 1;
  let least = Infinity;
  for (let i = to - 1; i >= from; i--) {
    const step = steps[i]!;
    const { slot } = step;
    const after = next[places[slot.film]!];
    let cost = Infinity;
    if (after) {
      if (after.canGrow) {
        cost = after.leastFrom[step.followFrom]!;
        if (step.beforeMeal.length > 0)
          for (const index of step.beforeMeal) cost = Math.min(cost, after.leastIfTaken[index]!);
        cost -= slot.end * PER_MINUTE_WAITED;
      }
      if (after.canEnd) {
        let films;
        if (after.isFull || ((films = filmsToHold[i]) && mayHoldAll(films, after, places, untracked))) {
          const asLast = slot.end * perLastEnd + after.costOfMissingFilms;
          if (asLast < cost) cost = asLast;
        }
      }
      cost += slot.start * perStart;
    }

    let cheaper = none;
    if (cost <= least) {
      least = cost;
    } else {
      cheaper = i + 1;
      while (leastIfTaken[cheaper]! >= cost) cheaper = nextCheaper[cheaper]!;
    }
    leastIfTaken[i] = cost;
    leastFrom[i] = least;
    nextCheaper[i] = cheaper;
  }
}
