// More places than a keeper ever has, and a power of two, so that a key's low bits are the place.
const PLACES = 2 ** 20;

/** Holds the best `size` of the items that it is given. Among equal ranks the earlier item wins. */
export type Keeper<Item> = {
  size: number;

  /** An item of this rank or worse can no longer be among the best. */
  cutoff: number;

  /** Up to half as many again as `size`: sorting once when full is cheaper than keeping them in order. */
  items: Item[];

  /** Rank and place in `items`, packed into one number so that the engine's own sort orders them. */
  keys: Float64Array;
};

export function makeKeeper<Item>(size: number): Keeper<Item> {
  return { size, cutoff: Infinity, items: [], keys: new Float64Array(Math.ceil(1.5 * size)) };
}

/** Sorts the items, best first, drops those beyond `size` and returns the rest. */
export function trimToBest<Item>(keeper: Keeper<Item>): Item[] {
  const { size, items, keys } = keeper;
  keys.subarray(0, items.length).sort();
  const best = items.slice(0, size);
  for (let i = 0, count = best.length; i < count; i++) {
    const key = keys[i]!;
    const place = key & (PLACES - 1);
    best[i] = items[place]!;
    keys[i] = key - place + i;
  }
  keeper.items = best;
  return best;
}

/** `rank` is a whole number, zero or more. */
export function keep<Item>(keeper: Keeper<Item>, item: Item, rank: number): void {
  const { size, items, keys } = keeper;
  const place = items.length;
  items[place] = item;
  keys[place] = rank * PLACES + place;
  if (place + 1 < keys.length) return;
  trimToBest(keeper);
  keeper.cutoff = Math.floor(keys[size - 1]! / PLACES);
}
