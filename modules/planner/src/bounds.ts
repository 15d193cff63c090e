import { listSetsToHold, makeEnding } from './completion';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';
import { findReach } from './reach';
import { fillCostTable, makeCostTable, type Stage, type Tracking } from './stage';
import { addFilm, assignBits, EVERY_FILM, type FilmSet, NO_FILM } from './tracking';

export type Bounds = Tracking & {
  /** The stage of the empty draft. */
  firstStage: Stage;

  /** The size of all the tables together. */
  entryCount: number;
};

/** Makes every stage and fills its table, the longest drafts first. `trackedFilms` opens with the required ones. */
export function computeBounds(problem: Problem, trackedFilms: readonly number[]): Bounds {
  const { steps, slots, requiredFilms, longest, maxFilms, weights } = problem;
  const bitOfFilm = assignBits(problem, trackedFilms);
  const tracking = { bitOfFilm, setsToHold: listSetsToHold(problem, bitOfFilm) };
  const untrackedBit = trackedFilms.length;
  const emptyTable = makeCostTable(steps.length);
  const stages = new Map<FilmSet, Stage>();

  function linkNextStages(stage: Stage, held: FilmSet, requiredLeft: number): void {
    const { next, filmCount } = stage;
    const hasSparePlace = filmCount + requiredLeft < longest;
    let untrackedLeft = problem.playingCount - filmCount;
    for (let bit = 0; bit <= untrackedBit; bit++) {
      const isRequired = bit < requiredFilms.length;
      const isLeft = bit < untrackedBit ? !(held & (1 << bit)) : untrackedLeft > 0;
      if (isLeft) untrackedLeft--;
      next[bit] =
        isLeft && (isRequired || hasSparePlace)
          ? reachStage(addFilm(held, bit), filmCount + 1, isRequired ? requiredLeft - 1 : requiredLeft)
          : null;
    }
  }

  function makeStage(held: FilmSet, filmCount: number, requiredLeft: number): Stage {
    const { from, to } = findReach(problem, trackedFilms, held, filmCount);
    const canGrow = filmCount < longest && from < to;
    const { leastIfTaken, leastFrom, nextCheaper } = canGrow ? makeCostTable(steps.length) : emptyTable;
    const { isFull, lacking } = makeEnding(problem, held, filmCount, requiredLeft);
    const perStart = filmCount === 0 ? weights.perFirstStart : PER_MINUTE_WAITED;
    const costOfMissingFilms = (maxFilms - filmCount) * weights.perMissingFilm;
    const stage = {
      leastIfTaken,
      leastFrom,
      nextCheaper,
      isFull,
      lacking,
      next: [],
      filmCount,
      perStart,
      costOfMissingFilms,
    };
    if (!canGrow) return stage;

    linkNextStages(stage, held, requiredLeft);
    fillCostTable(stage, problem, tracking, from, to);
    fillCostTable(stage, problem, tracking, slots.length, steps.length);

    // The second steps come after the last ordinary one in the table, but cannot follow it.
    leastFrom[slots.length] = Infinity;
    return stage;
  }

  function reachStage(held: FilmSet, filmCount: number, requiredLeft: number): Stage {
    // What a full plan holds no longer matters, so they all share a stage.
    const key = filmCount === maxFilms ? EVERY_FILM : held;
    let stage = stages.get(key);
    if (!stage) stages.set(key, (stage = makeStage(held, filmCount, requiredLeft)));
    return stage;
  }

  const firstStage = reachStage(NO_FILM, 0, requiredFilms.length);
  return { ...tracking, firstStage, entryCount: stages.size * steps.length };
}
