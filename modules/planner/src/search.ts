// The search starts here. Tables say what finishing any plan costs at the least, and a depth-first walk follows
// them, so it meets the plans best first and stops when it has enough. The terms, in reading order:
//
//   rank      A plan's place under the sort, as one integer: the sum of its showings' costs.   rank.ts
//   step      An allowed showing, linked to the steps that can follow it.                      steps.ts
//   draft     The first steps of a plan.                                                       draft.ts
//   complete  Said of a draft that cannot be extended. Only such a draft is a plan. It is
//             full with `maxFilms` films, and short with fewer.                                completion.ts
//   tracked   Said of the few films that the tables tell apart. Of any other they hope for
//             the best: that it is no repeat, and that a short plan which needs it holds it.   tracking.ts
//   stage     All drafts with the same tracked films and as many others. They share a table.   stage.ts
//   bound     A draft's cost so far plus the table's. No plan from that draft ranks better.    bounds.ts
//   dead end  A place where the walk finds that a hope was false.                              walk.ts
import { computeBounds } from './bounds';
import type { Problem } from './problem';
import { MAX_TRACKED } from './tracking';
import type { Combination } from './types';
import { walk } from './walk';

// What starting again costs, counted in dead ends. These were measured, and change the speed only.
const RESTART_COST = { fixed: 100, perTableEntry: 0.05, perPlanFound: 1 };

// Added to the plans found, so that a few early dead ends do not look like a high rate.
const HEAD_START = 150;

type Attempt = { plans: Combination[] } | { misleadingFilm: number };

function attemptSearch(problem: Problem, trackedFilms: readonly number[], wanted: number): Attempt {
  const bounds = computeBounds(problem, trackedFilms);
  const { fixed, perTableEntry, perPlanFound } = RESTART_COST;
  const tablesCost = trackedFilms.length < MAX_TRACKED ? fixed + perTableEntry * bounds.entryCount : Infinity;
  const deadEnds = new Uint32Array(problem.runs.length);
  const plans = new Array<Combination>(wanted);
  let found = 0;

  const stoppedWith = walk<Attempt>(problem, bounds, {
    onPlan(plan) {
      plans[found++] = plan;
      return found < wanted ? null : { plans };
    },
    onDeadEnd(film) {
      const stillToCome = (++deadEnds[film]! / (found + HEAD_START)) * (wanted - found);
      return stillToCome < tablesCost + perPlanFound * found ? null : { misleadingFilm: film };
    },
  });
  plans.length = found;
  return stoppedWith ?? { plans };
}

/** The best `wanted` plans, in order. When one film keeps misleading the walk, it is tracked from the start. */
export function search(problem: Problem, trackedFilms: readonly number[], wanted: number): Combination[] {
  const attempt = attemptSearch(problem, trackedFilms, wanted);
  return 'plans' in attempt
    ? attempt.plans
    : search(problem, [...trackedFilms, attempt.misleadingFilm], wanted);
}
