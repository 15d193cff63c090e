import type { Showing } from '@cinema/showtimes';

/** A showing in numbers: minutes of the business date, and its film counted from 0. */
export type Slot = { showing: Showing; film: number; start: number; end: number };

/** The index of the first slot that starts at `minute` or later; `slots.length` if none does. */
export function findFirstFrom(slots: readonly Slot[], minute: number): number {
  let low = 0;
  let high = slots.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slots[middle]!.start < minute) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The earliest end among the slots that start at `freeAt` or later; `Infinity` if none does. */
export function findEarliestEnd(slots: readonly Slot[], freeAt: number): number {
  let earliest = Infinity;
  for (let i = findFirstFrom(slots, freeAt); i < slots.length && slots[i]!.start < earliest; i++) {
    earliest = Math.min(earliest, slots[i]!.end);
  }
  return earliest;
}
