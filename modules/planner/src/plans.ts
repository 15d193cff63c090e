import { type Allowed, listAllowed } from './allowed';
import { findConflict } from './conflict';
import { type Day, markFilms } from './day';
import { findLengths, makeProblem } from './problem';
import { search } from './search';
import { chooseTrackedFilms } from './tracking';
import { MAX_RESULTS, type PlanQuery, type PlanResult } from './types';

// Spread over the day, this many showings nearly always hold a partner for the required films.
const SAMPLE_SIZE = 16;

/** The best `MAX_RESULTS` plans for the query's sort and filters, or the required films that rule all out. */
export function findPlans(day: Day, query: PlanQuery): PlanResult {
  const allowed = listAllowed(day, query);
  const problem = makeProblem(day, allowed, query);

  // One plan beyond the cap is what proves that the cap was reached.
  const combinations = problem ? search(problem, chooseTrackedFilms(problem), MAX_RESULTS + 1) : [];
  const capped = combinations.length > MAX_RESULTS;
  if (capped) combinations.pop();
  return {
    combinations,
    capped,
    conflictFilmIds: combinations.length > 0 ? [] : findConflict(allowed, query),
  };
}

function findsOne(day: Day, allowed: Allowed, query: PlanQuery): boolean {
  // Any sort would do, and this one meets the fewest dead ends.
  const problem = makeProblem(day, allowed, { ...query, sort: 'leastWait' });
  return problem !== null && search(problem, problem.requiredFilms, 1).length > 0;
}

/** Every showing of the required films, and a few of the others. */
function takeSample(day: Day, { slots, requiredFilmIds }: Allowed): Allowed {
  const isRequired = markFilms(day, requiredFilmIds);
  const stride = Math.ceil(slots.length / SAMPLE_SIZE);
  return {
    slots: slots.filter(({ film }, index) => isRequired[film] || index % stride === 0),
    requiredFilmIds,
  };
}

/** Whether `findPlans` would list anything. Cheap enough to ask for each choice that a screen offers. */
export function hasPlans(day: Day, query: PlanQuery): boolean {
  const allowed = listAllowed(day, query);
  const { shortest, longest } = findLengths(allowed, query);
  if (shortest > longest) return false;
  if (longest < query.maxFilms) return findsOne(day, allowed, query);

  // No plan is too long to list, so any sequence of the shortest length is a plan or grows into one.
  const shortQuery = { ...query, maxFilms: shortest };
  if (findsOne(day, takeSample(day, allowed), shortQuery)) return true;
  return allowed.requiredFilmIds.length < shortest && findsOne(day, allowed, shortQuery);
}
