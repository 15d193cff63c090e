import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';
import { findEarliestEnd, findFirstFrom } from './slots';
import { fillCostTable, type Stage } from './stage';

export type Bounds = { start: Stage | null; places: Uint8Array; size: number };

export function computeBounds(problem: Problem, trackedFilms: readonly number[]): Bounds {
  const { steps, slots, runs, requiredFilms, shortest, longest, maxFilms, weights, breakMin } = problem;
  const untracked = trackedFilms.length;
  const places = new Uint8Array(problem.filmsInDay).fill(untracked);
  trackedFilms.forEach((film, place) => (places[film] = place));
  const stages = new Map<number, Stage | null>();
  const ends = [-Infinity];
  for (let count = 0; count < longest; count++) ends.push(findEarliestEnd(slots, ends[count]! + breakMin));
  let size = 0;

  function makeStage(
    count: number,
    heldBits: number,
    untrackedCount: number,
    requiredLeft: number,
  ): Stage | null {
    const canGrow = count < longest;
    const length = canGrow ? steps.length + 1 : 0;
    const next: Stage['next'] = new Array(untracked + 1);
    const stage = {
      leastIfTaken: new Float64Array(length).fill(Infinity),
      leastFrom: new Float64Array(length).fill(Infinity),
      nextCheaper: new Uint16Array(length).fill(length),
      next,
      canGrow,
      canEnd: count >= shortest && requiredLeft === 0,
      isFull: count === maxFilms,
      heldBits,
      untrackedCount,
      perStart: count === 0 ? weights.perFirstStart : PER_MINUTE_WAITED,
      costOfMissingFilms: (maxFilms - count) * weights.perMissingFilm,
    };
    if (!canGrow) return stage;

    let end = ends[count]!;
    let to = slots.length;
    for (let place = 0; place < untracked; place++) {
      const run = runs[trackedFilms[place]!]!;
      if (heldBits & (1 << place)) {
        if (run.firstEnd > end) end = run.firstEnd;
      } else if (place < requiredFilms.length && run.lastIndex < to) to = run.lastIndex + 1;
    }
    const from = findFirstFrom(slots, end + breakMin);
    if (from >= to) {
      stage.canGrow = false;
      return stage.canEnd ? stage : null;
    }
    for (let place = 0; place < untracked; place++) {
      const bit = 1 << place;
      next[place] =
        heldBits & bit
          ? null
          : reachStage(
              count + 1,
              heldBits | bit,
              untrackedCount,
              place < requiredFilms.length ? requiredLeft - 1 : requiredLeft,
            );
    }
    next[untracked] =
      untrackedCount < untrackedFilms
        ? reachStage(count + 1, heldBits, untrackedCount + 1, requiredLeft)
        : null;
    if (steps.length > slots.length) {
      fillCostTable(stage, problem, places, slots.length, steps.length);
      stage.leastFrom[slots.length] = Infinity;
    }
    fillCostTable(stage, problem, places, from, to);
    size += to - from + 20;
    return stage;
  }

  function reachStage(
    count: number,
    heldBits: number,
    untrackedCount: number,
    requiredLeft: number,
  ): Stage | null {
    if (count + requiredLeft > longest) return null;
    const key = count === maxFilms ? count : heldBits * (maxFilms + 1) + count;
    let stage = stages.get(key);
    if (stage === undefined)
      stages.set(key, (stage = makeStage(count, heldBits, untrackedCount, requiredLeft)));
    return stage;
  }

  const untrackedFilms = runs.filter(
    ({ film, showingCount }) => showingCount > 0 && places[film] === untracked,
  ).length;
  const start = reachStage(0, 0, 0, requiredFilms.length);
  return { start, places, size };
}
