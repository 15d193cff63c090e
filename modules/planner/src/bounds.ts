import type { Problem } from './problem';
import { listFirstReachable } from './reachable';
import { fillCostTable, makeCostTable, type Stage } from './stage';

export type Bounds = {
  /** The stage of a plan with no films yet. */
  start: Stage;

  /** By film: its place among the tracked films. All other films share the track after the last. */
  tracks: Uint8Array;
  stageCount: number;
};

function makeDeadEnd(stepCount: number): Stage {
  const { leastVia, leastFrom, nextCheaper } = makeCostTable(stepCount);
  leastFrom.fill(Infinity);
  return { leastVia, leastFrom, nextCheaper, next: [], completeFrom: Infinity, costOfMissingFilms: 0 };
}

/**
 * Works out the least that finishing a plan can cost, under every rule but one: a film that is not tracked
 * may repeat. `trackedFilms` opens with the must films; `seen` is a bit mask over it.
 */
export function computeBounds(problem: Problem, trackedFilms: readonly number[]): Bounds {
  const { steps, mustFilms, lastChances, fewestFilms, mostFilms, maxFilms, perMissingFilm } = problem;
  const untracked = trackedFilms.length;
  const tracks = new Uint8Array(problem.filmsInDay).fill(untracked);
  trackedFilms.forEach((film, track) => (tracks[film] = track));
  const { byFilmCount, byFilmSeen } = listFirstReachable(problem);
  const deadEnd = makeDeadEnd(steps.length);
  const stages = new Map<number, Stage>();

  function findCompleteFrom(count: number, seen: number, mustsLeft: number): number {
    if (count < fewestFilms || mustsLeft > 0) return Infinity;
    if (count === maxFilms) return 0;

    // The plan has to end too late for the last showing of every film that it lacks.
    for (const { film, index } of lastChances) if (!(seen & (1 << tracks[film]!))) return index + 1;
    return 0;
  }

  function makeStage(count: number, seen: number, mustsLeft: number): Stage {
    const isFull = count === mostFilms;
    const { leastVia, leastFrom, nextCheaper } = isFull ? deadEnd : makeCostTable(steps.length);
    const next: Stage[] = [];
    const completeFrom = findCompleteFrom(count, seen, mustsLeft);
    const costOfMissingFilms = (maxFilms - count) * perMissingFilm;
    const stage = { leastVia, leastFrom, nextCheaper, next, completeFrom, costOfMissingFilms };
    if (isFull) return stage;

    let from = byFilmCount[count]!;
    for (let track = 0; track < untracked; track++) {
      const bit = 1 << track;
      if (seen & bit) {
        next[track] = deadEnd;
        from = Math.max(from, byFilmSeen[trackedFilms[track]!]!);
      } else {
        next[track] = reachStage(count + 1, seen | bit, track < mustFilms.length ? mustsLeft - 1 : mustsLeft);
      }
    }
    next[untracked] = reachStage(count + 1, seen, mustsLeft);
    fillCostTable(stage, steps, tracks, from);
    return stage;
  }

  function reachStage(count: number, seen: number, mustsLeft: number): Stage {
    if (count + mustsLeft > mostFilms) return deadEnd;

    // Plans of `maxFilms` films are complete whatever they hold, so they share a stage.
    const key = count === maxFilms ? count : seen * (maxFilms + 1) + count;
    let stage = stages.get(key);
    if (!stage) stages.set(key, (stage = makeStage(count, seen, mustsLeft)));
    return stage;
  }

  const start = reachStage(0, 0, mustFilms.length);
  return { start, tracks, stageCount: stages.size };
}
