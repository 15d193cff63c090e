// Which steps can come next at a stage. Its table is filled for those alone, which saves about half the work.
import type { Problem } from './problem';
import { findEarliestEnd, findFirstFrom, type Slot } from './slots';
import type { FilmSet } from './tracking';

/** One film's allowed showings, summed up. */
export type Run = { film: number; showingCount: number; firstEnd: number; lastIndex: number };

/** By film. */
export function listRuns(slots: readonly Slot[], filmCount: number): Run[] {
  const runs: Run[] = [];
  for (let film = 0; film < filmCount; film++)
    runs[film] = { film, showingCount: 0, firstEnd: Infinity, lastIndex: -1 };
  for (let i = 0; i < slots.length; i++) {
    const { film, end } = slots[i]!;
    const run = runs[film]!;
    run.showingCount++;
    if (end < run.firstEnd) run.firstEnd = end;
    run.lastIndex = i;
  }
  return runs;
}

/** When 0, 1, 2 … showings in a row can be over, for as many as fit in the day. */
export function listEarliestEnds(slots: readonly Slot[], breakMin: number): number[] {
  const ends = [];
  for (
    let end = -Infinity;
    end < Infinity && ends.length <= slots.length;
    end = findEarliestEnd(slots, end + breakMin)
  )
    ends.push(end);
  return ends;
}

/** No step comes before the films held can be over, or after the last showing of a required film that is not. */
export function findReach(
  { slots, runs, earliestEnds, requiredFilms, breakMin }: Problem,
  trackedFilms: readonly number[],
  held: FilmSet,
  filmCount: number,
): { from: number; to: number } {
  let end = earliestEnds[filmCount] ?? Infinity;
  let to = slots.length;
  for (let bit = 0; bit < trackedFilms.length; bit++) {
    const { firstEnd, lastIndex } = runs[trackedFilms[bit]!]!;
    if (held & (1 << bit)) end = Math.max(end, firstEnd);
    else if (bit < requiredFilms.length) to = Math.min(to, lastIndex + 1);
  }
  return { from: findFirstFrom(slots, end + breakMin), to };
}
