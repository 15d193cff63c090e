import { keep, makeKeeper, trimToBest } from './keeper';
import { PER_MINUTE_WAITED } from './rank';

/** How wide a range of ranks the first walk covers. */
export const FIRST_BAND = 4 * PER_MINUTE_WAITED;

// Hermes spreads a typed array into `Math.min` several times slower than this.
export function findLeast(ranks: Float64Array): number {
  let least = Infinity;
  for (let i = ranks.length - 1; i >= 0; i--) if (ranks[i]! < least) least = ranks[i]!;
  return least;
}

/** The indexes of the ranks below `ceiling`, best first. */
export function listBelow(ranks: Float64Array, ceiling: number): number[] {
  const count = ranks.length;
  const keeper = makeKeeper<number>(count);
  for (let i = 0; i < count; i++) if (ranks[i]! < ceiling) keep(keeper, i, ranks[i]!);
  return trimToBest(keeper);
}

/** Widens fast while plans are rare, then aims short of those missing, as they come ever more densely. */
export function chooseNextBand(band: number, gained: number, missing: number): number {
  return Math.ceil(band * Math.min(gained < 30 ? 3 : 1.5, Math.max(0.25, (0.5 * missing) / gained)));
}
