import type { PlanQuery } from '@cinema/planner';
import { DAY_PASS_CHAIN } from '@cinema/showtimes';

import type { FilmFilter, PlannerState, ResultView } from '@/lib/models';

/** Everything that a person has set. `marks` are those of the current chain. */
export type Tuning = { state: PlannerState; view: ResultView; marks: readonly FilmFilter[] };

export function offersDayPass({ cinema }: PlannerState): boolean {
  return cinema?.chain === DAY_PASS_CHAIN;
}

export function isDayPassOn(state: PlannerState): boolean {
  return state.dayPassOnly && offersDayPass(state);
}

/** The chosen count when it is below the maximum, which hides plans that could take another film. */
export function getShortCount({ state, view }: Tuning): number | null {
  const count = view.countFilter === '2' || view.countFilter === '3' ? Number(view.countFilter) : Infinity;
  return count < state.maxFilms ? count : null;
}

export function createQuery(tuning: Tuning, notBefore: number | null): PlanQuery {
  const { state, view, marks } = tuning;
  const listFilmIds = (mode: FilmFilter['mode']): string[] =>
    marks.filter((mark) => mark.mode === mode).map(({ filmId }) => filmId);
  return {
    timeFrom: state.timeFrom,
    timeTo: state.timeTo,
    notBefore,
    breakMin: state.breakMin,
    excludeSoldOut: state.excludeSoldOut,
    dayPassOnly: isDayPassOn(state),
    maxFilms: (view.showAllOfCount ? getShortCount(tuning) : null) ?? state.maxFilms,
    mustFilmIds: listFilmIds('must'),
    excludedFilmIds: listFilmIds('exclude'),
    sort: view.sort,
    countFilter: view.countFilter,
  };
}
