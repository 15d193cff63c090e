import { makeBacklog, setAside, takeBestRank } from './backlog';
import type { Bounds } from './bounds';
import { findFilmToAdd, mayBeComplete } from './completion';
import { type Draft, holdsFilm, makePlan } from './draft';
import type { Problem } from './problem';
import { PER_MINUTE_WAITED } from './rank';
import type { Combination } from './types';

/** Each returns null to go on. Anything else ends the walk, and is what it returns. */
type Listeners<Stop> = {
  onPlan: (plan: Combination) => Stop | null;
  onDeadEnd: (film: number) => Stop | null;
};

/**
 * Meets every plan, best first. It goes depth first into each branch whose bound is the rank in hand, and sets
 * the others aside until the rank has risen to theirs.
 */
export function walk<Stop>(
  problem: Problem,
  bounds: Bounds,
  { onPlan, onDeadEnd }: Listeners<Stop>,
): Stop | null {
  const { steps, laterFilms } = problem;
  const { perLastEnd } = problem.weights;
  const { firstStage, bitOfFilm, setsToHold } = bounds;
  const ordinaryCount = problem.slots.length;
  const backlog = makeBacklog();

  function tryRange(draft: Draft, from: number, to: number, rank: number): Stop | null {
    const { spent } = draft;
    const { leastIfTaken, nextCheaper } = draft.stage;

    // The steps passed over since `from` are set aside as one branch, under the best of their bounds.
    let bestPassed = Infinity;
    for (let i = from; i < to;) {
      const bound = spent + leastIfTaken[i]!;
      if (bound > rank) {
        bestPassed = bound;
        i = nextCheaper[i]!;
        continue;
      }

      if (bestPassed < Infinity) setAside(backlog, draft, from, i, bestPassed);
      const stop = take(draft, i, rank);
      if (stop) return stop;
      from = ++i;
      bestPassed = Infinity;
    }
    if (bestPassed < Infinity) setAside(backlog, draft, from, to, bestPassed);
    return null;
  }

  function tryListed(draft: Draft, indexes: readonly number[], rank: number): Stop | null {
    let stop = null;
    for (const index of indexes) stop ??= tryRange(draft, index, index + 1, rank);
    return stop;
  }

  function take(draft: Draft, index: number, rank: number): Stop | null {
    const step = steps[index]!;
    const { film } = step;
    if (draft.filmBits & (1 << film) && holdsFilm(draft, film)) return onDeadEnd(film);
    const stage = draft.stage.next[bitOfFilm[film]!]!;
    if (stage.isFull) return onPlan(makePlan(draft, step, stage.filmCount));

    let stop = null;
    const spent = draft.spent + step.start * draft.stage.perStart;
    if (mayBeComplete(stage, setsToHold[index]!)) {
      const rankIfLast = spent + step.end * perLastEnd + stage.costOfMissingFilms;
      const filmToAdd = findFilmToAdd(draft, step, laterFilms[index]!);
      if (filmToAdd === undefined) {
        if (rankIfLast === rank) return onPlan(makePlan(draft, step, stage.filmCount));

        // The bound had counted on a repeat to follow, so this plan has to wait for its own rank.
        setAside(backlog, draft, index, index + 1, rankIfLast);
        return null;
      }
      if (rankIfLast === rank) stop = onDeadEnd(filmToAdd);
    }

    const longer = {
      step,
      before: draft,
      stage,
      spent: spent - step.end * PER_MINUTE_WAITED,
      filmBits: draft.filmBits | (1 << film),
    };
    if (step.beforeMeal) stop ??= tryListed(longer, step.beforeMeal, rank);
    return stop ?? tryRange(longer, step.followFrom, ordinaryCount, rank);
  }

  const bestRank = firstStage.leastFrom[0]!;
  if (bestRank < Infinity)
    setAside(
      backlog,
      { step: null, before: null, stage: firstStage, spent: 0, filmBits: 0 },
      0,
      ordinaryCount,
      bestRank,
    );
  while (backlog.rankCount > 0) {
    const rank = takeBestRank(backlog);
    for (let branch = backlog.branches.get(rank); branch; branch = branch.next) {
      const stop = tryRange(branch.draft, branch.from, branch.to, rank);
      if (stop) return stop;
    }
  }
  return null;
}
