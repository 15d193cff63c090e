import { findPlans, type PlanResult, prepareDay } from '@cinema/planner';
import { getMinutesInto } from '@cinema/showtimes';
import { atom } from 'jotai';

import { createPlanMaker, type PlanMaker } from '@/utils/plans/planMaker';
import { type Span, toSpan } from '@/utils/plans/spans';
import { createAxis } from '@/utils/plans/timeAxis';
import { listFilms } from '@/utils/snapshots/films';
import { type EmptyResult, explainEmptyResult } from '@/utils/tuning/emptyResult';
import { createQuery, type Tuning } from '@/utils/tuning/query';

import { nowAtom } from '../clock';
import { snapshotAtom } from '../snapshots/currentDay';
import { cinemaAtom, dateAtom, plannerStateAtom } from './plannerState';
import { tuningAtom } from './tuning';

export type Results = PlanResult & {
  tuning: Tuning;
  axis: Span;
  makePlan: PlanMaker;
  empty: EmptyResult | null;
};

const timeFromAtom = atom((get) => get(plannerStateAtom).timeFrom);
const timeToAtom = atom((get) => get(plannerStateAtom).timeTo);

// Made once per snapshot, never per tap.
const preparedAtom = atom((get) => {
  const [cinema, snapshot] = [get(cinemaAtom), get(snapshotAtom)];
  if (!cinema || !snapshot) return null;
  const { showings } = snapshot;
  return {
    showings,
    day: prepareDay(showings),
    spans: showings.map(toSpan),
    makePlan: createPlanMaker(cinema, snapshot),
  };
});

const notBeforeAtom = atom((get) => {
  const minutes = Math.ceil(getMinutesInto(get(dateAtom), get(nowAtom)));
  return minutes > 0 ? minutes : null;
});

// It ignores the toolbar, so bars stay put while tuning.
const axisAtom = atom((get) => {
  const [from, to] = [Math.max(get(timeFromAtom), get(notBeforeAtom) ?? 0), get(timeToAtom)];
  return createAxis(get(preparedAtom)?.spans.filter(({ start }) => start >= from && start <= to) ?? []);
});

export const filmsOfDayAtom = atom((get) => listFilms(get(snapshotAtom)?.showings ?? []));

/** A pure function of the snapshot, the tuning and the clock. Null without a snapshot. */
export const resultsAtom = atom((get): Results | null => {
  const prepared = get(preparedAtom);
  if (!prepared) return null;
  const { day, showings, makePlan } = prepared;
  const [tuning, notBefore] = [get(tuningAtom), get(notBeforeAtom)];
  const result = findPlans(day, createQuery(tuning, notBefore));
  const { combinations, conflictFilmIds } = result;
  const empty =
    combinations.length > 0
      ? null
      : explainEmptyResult({ day, showings, tuning, notBefore, conflictFilmIds });
  return { ...result, tuning, axis: get(axisAtom), makePlan, empty };
});
