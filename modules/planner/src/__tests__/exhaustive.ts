// The rules with no cleverness, for the tests and the benchmark to hold the search against.
import type { Showing } from '@cinema/showtimes';
import { toMinutes } from '@cinema/showtimes/minutes';

import type { Combination, PlanQuery, Sort } from '../types';

type Timed = { showing: Showing; start: number; end: number };

export const SORT_KEYS: Record<Sort, (plan: Combination) => (number | string)[]> = {
  mostFilms: (plan) => [-plan.filmCount, plan.totalWaitMin],
  leastWait: (plan) => [plan.totalWaitMin, -plan.filmCount],
  earliestStart: (plan) => [plan.firstStart, plan.totalWaitMin, -plan.filmCount],
  earliestEnd: (plan) => [plan.lastEnd, plan.totalWaitMin, -plan.filmCount],
};

/** Visits every sequence of allowed showings, of one film up to `maxFilms`. */
export function visitSequences(
  showings: readonly Showing[],
  query: PlanQuery,
  visit: (sequence: readonly Timed[], canExtend: boolean) => void,
): void {
  function grow(sequence: Timed[], candidates: Timed[]): void {
    if (sequence.length > 0) visit(sequence, candidates.length > 0);
    const isLast = sequence.length + 1 === query.maxFilms;
    for (const taken of candidates) {
      const canFollow = ({ showing, start }: Timed): boolean =>
        start - taken.end >= query.breakMin && showing.filmId !== taken.showing.filmId;
      sequence.push(taken);
      grow(sequence, isLast ? [] : candidates.filter(canFollow));
      sequence.pop();
    }
  }

  const allowed = showings
    .filter(({ filmId }) => !query.excludedFilmIds.includes(filmId))
    .filter(({ soldOut }) => !soldOut || !query.excludeSoldOut)
    .filter(({ dayPassEligible }) => dayPassEligible || !query.dayPassOnly)
    .map((showing) => ({
      showing,
      start: toMinutes(showing.date, showing.start),
      end: toMinutes(showing.date, showing.end),
    }))
    .filter(({ start }) => start >= query.timeFrom && start <= query.timeTo)
    .filter(({ start }) => start >= (query.notBefore ?? 0));
  grow([], allowed);
}

function holdsAll(sequence: readonly Timed[], filmIds: readonly string[]): boolean {
  return filmIds.every((filmId) => sequence.some(({ showing }) => showing.filmId === filmId));
}

/** Every plan, in the query's order, with no cap. */
export function listAllPlans(showings: readonly Showing[], query: PlanQuery): Combination[] {
  const plans: Combination[] = [];
  visitSequences(showings, query, (sequence, canExtend) => {
    const filmCount = sequence.length;
    const chip = filmCount >= 4 ? '4plus' : String(filmCount);
    if (canExtend || filmCount < 2 || !holdsAll(sequence, query.mustFilmIds)) return;
    if (query.countFilter !== 'all' && query.countFilter !== chip) return;
    plans.push({
      showingIds: sequence.map(({ showing }) => showing.id),
      filmCount,
      totalWaitMin: sequence.slice(1).reduce((sum, { start }, i) => sum + start - sequence[i]!.end, 0),
      firstStart: sequence[0]!.showing.start,
      lastEnd: sequence[filmCount - 1]!.showing.end,
    });
  });
  return plans.sort((a, b) => {
    const [keyA, keyB] = [SORT_KEYS[query.sort](a), SORT_KEYS[query.sort](b)];
    const differs = keyA.findIndex((part, i) => part !== keyB[i]);
    if (differs < 0) return 0;
    return keyA[differs]! < keyB[differs]! ? -1 : 1;
  });
}

export function canFit(showings: readonly Showing[], query: PlanQuery, filmIds: readonly string[]): boolean {
  let fits = filmIds.length === 0;
  const theirShowings = showings.filter(({ filmId }) => filmIds.includes(filmId));
  visitSequences(theirShowings, query, (sequence) => (fits ||= holdsAll(sequence, filmIds)));
  return fits;
}
