import { listAllowed } from './allowed';
import { findConflict } from './conflict';
import type { Day } from './day';
import { makeProblem } from './problem';
import { search } from './search';
import { MAX_RESULTS, type PlanQuery, type PlanResult } from './types';

/** The best `MAX_RESULTS` plans for the query's sort and filters, or the must films that rule all plans out. */
export function findPlans(day: Day, query: PlanQuery): PlanResult {
  const allowed = listAllowed(day, query);
  const problem = makeProblem(day, allowed, query);

  // One plan beyond the cap is what proves that the cap was reached.
  const best = problem ? search(problem, MAX_RESULTS + 1) : [];
  const capped = best.length > MAX_RESULTS;
  if (capped) best.pop();
  return {
    combinations: best,
    capped,
    conflictFilmIds: best.length > 0 ? [] : findConflict(allowed, query),
  };
}

/** Whether `findPlans` would list anything. */
export function hasPlans(day: Day, query: PlanQuery): boolean {
  const problem = makeProblem(day, listAllowed(day, query), query);
  return problem !== null && search(problem, 1).length > 0;
}
