const SPARE_PLACES = 256;

/** Holds the best `size` of the items that it is given. Among equal ranks the earlier item wins. */
export type Keeper<Item> = {
  size: number;

  /** An item of this rank or worse can no longer be among the best. */
  cutoff: number;
  items: Item[];

  /** Rank and place in `items`, packed so that the engine's own numeric sort orders them. */
  keys: Float64Array;
};

export function makeKeeper<Item>(size: number): Keeper<Item> {
  return { size, cutoff: Infinity, items: [], keys: new Float64Array(size + SPARE_PLACES) };
}

/** Sorts the items, best first, and drops those beyond `size`. */
export function trim<Item>(keeper: Keeper<Item>): Item[] {
  const { size, items, keys } = keeper;
  const places = keys.length;
  keys.subarray(0, items.length).sort();
  const best = items.slice(0, size);
  for (let i = 0; i < best.length; i++) {
    const place = keys[i]! % places;
    best[i] = items[place]!;
    keys[i]! += i - place;
  }
  if (best.length === size) keeper.cutoff = Math.floor(keys[size - 1]! / places);
  keeper.items = best;
  return best;
}

export function keep<Item>(keeper: Keeper<Item>, item: Item, rank: number): void {
  const { items, keys } = keeper;
  const place = items.length;
  items[place] = item;
  keys[place] = rank * keys.length + place;
  if (place + 1 === (keeper.cutoff === Infinity ? keeper.size : keys.length)) trim(keeper);
}
