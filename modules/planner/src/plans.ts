import { listAllowed } from './allowed';
import { findConflict } from './conflict';
import type { Day } from './day';
import { makeProblem } from './problem';
import { search } from './search';
import { type Combination, MAX_RESULTS, type PlanQuery, type PlanResult } from './types';
import type { Trail } from './walk';

function toCombination(trail: Trail): Combination {
  let filmCount = 1;
  let totalWaitMin = 0;
  let first = trail;
  for (; first.before; first = first.before) {
    filmCount++;
    totalWaitMin += first.slot.start - first.before.slot.end;
  }
  const showingIds = new Array<string>(filmCount);
  for (let stop: Trail | null = trail, i = filmCount - 1; stop; stop = stop.before) {
    showingIds[i--] = stop.slot.showing.id;
  }
  return {
    showingIds,
    filmCount,
    totalWaitMin,
    firstStart: first.slot.showing.start,
    lastEnd: trail.slot.showing.end,
  };
}

/** The best `MAX_RESULTS` plans for the query's sort and filters, or the must films that rule all plans out. */
export function findPlans(day: Day, query: PlanQuery): PlanResult {
  const allowed = listAllowed(day, query);
  const problem = makeProblem(day, allowed, query);

  // One plan beyond the cap is what proves that the cap was reached.
  const best = problem ? search(problem, MAX_RESULTS + 1) : [];
  return {
    combinations: best.slice(0, MAX_RESULTS).map(toCombination),
    capped: best.length > MAX_RESULTS,
    conflictFilmIds: best.length > 0 ? [] : findConflict(allowed, query),
  };
}

/** Whether `findPlans` would list anything. */
export function hasPlans(day: Day, query: PlanQuery): boolean {
  const problem = makeProblem(day, listAllowed(day, query), query);
  return problem !== null && search(problem, 1).length > 0;
}
