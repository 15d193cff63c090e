import type { Problem, Step } from './problem';

/** What the bounds know of a plan so far: how many films it has, and which tracked films are among them. */
export type Stage = {
  /** The stage that one more film leads to, by that film's `track`. */
  next: Stage[];

  /** The plan is complete if the first step that could follow it has this index or a later one. */
  completeFrom: number;
  costOfMissingFilms: number;

  /** By step index: the least cost to finish by taking that step next, and by taking it or any later one. */
  leastVia: Float64Array;
  leastFrom: Float64Array;
};

export type Bounds = {
  start: Stage;

  /** By film: its place among the tracked films. All other films share the place after the last. */
  tracks: Uint8Array;
};

/** By film count: no plan that long can be followed by a step before this index. */
function listFirstReachable(steps: readonly Step[], mostFilms: number): number[] {
  const firstReachable = [0];
  for (let count = 0; count < mostFilms; count++) {
    let first = steps.length;
    for (let i = firstReachable[count]!; i < first; i++) first = Math.min(first, steps[i]!.followFrom);
    firstReachable.push(first);
  }
  return firstReachable;
}

function fillCosts(stage: Stage, steps: Step[], tracks: Uint8Array, from: number, isFirst: boolean): void {
  const { next, leastVia, leastFrom } = stage;
  let least = Infinity;
  leastVia[steps.length] = least;
  leastFrom[steps.length] = least;
  for (let i = steps.length - 1; i >= from; i--) {
    const step = steps[i]!;
    const after = next[tracks[step.film]!]!;
    let cost = isFirst ? step.costAsFirst + step.cost : step.cost;
    if (step.followFrom >= after.completeFrom) cost += step.costAsLast + after.costOfMissingFilms;
    else cost += after.leastFrom[step.followFrom]!;
    if (cost < least) least = cost;
    leastVia[i] = cost;
    leastFrom[i] = least;
  }
}

/** Works out, from the end of the day backwards, the least that finishing a plan can cost. */
export function computeBounds(problem: Problem, trackedFilms: readonly number[]): Bounds {
  const { steps, mustFilms, lastChances, fewestFilms, mostFilms, maxFilms, perMissingFilm } = problem;
  const tracks = new Uint8Array(problem.filmsInDay).fill(trackedFilms.length);
  trackedFilms.forEach((film, track) => (tracks[film] = track));
  const firstReachable = listFirstReachable(steps, mostFilms);
  const never = new Float64Array(steps.length + 1).fill(Infinity);
  const deadEnd: Stage = {
    next: [],
    completeFrom: Infinity,
    costOfMissingFilms: 0,
    leastVia: never,
    leastFrom: never,
  };
  const stages = new Map<number, Stage>();

  function findCompleteFrom(count: number, seen: number): number {
    if (count === maxFilms) return 0;
    const latestUnseen = lastChances.find(({ film }) => !(seen & (1 << tracks[film]!)));
    return latestUnseen ? latestUnseen.index + 1 : 0;
  }

  function makeStage(count: number, seen: number, mustsLeft: number): Stage {
    const canEnd = count >= fewestFilms && mustsLeft === 0;
    const isFull = count === mostFilms;
    const stage: Stage = {
      next: [],
      completeFrom: canEnd ? findCompleteFrom(count, seen) : Infinity,
      costOfMissingFilms: (maxFilms - count) * perMissingFilm,
      leastVia: isFull ? never : new Float64Array(steps.length + 1),
      leastFrom: isFull ? never : new Float64Array(steps.length + 1),
    };
    if (isFull) return stage;
    for (let track = 0; track < trackedFilms.length; track++) {
      const bit = 1 << track;
      const left = track < mustFilms.length ? mustsLeft - 1 : mustsLeft;
      stage.next[track] = seen & bit ? deadEnd : reachStage(count + 1, seen | bit, left);
    }
    stage.next[trackedFilms.length] = reachStage(count + 1, seen, mustsLeft);
    fillCosts(stage, steps, tracks, firstReachable[count]!, count === 0);
    return stage;
  }

  function reachStage(count: number, seen: number, mustsLeft: number): Stage {
    if (count + mustsLeft > mostFilms) return deadEnd;
    const key = seen * (maxFilms + 1) + count;
    let stage = stages.get(key);
    if (!stage) stages.set(key, (stage = makeStage(count, seen, mustsLeft)));
    return stage;
  }

  return { start: reachStage(0, 0, mustFilms.length), tracks };
}
