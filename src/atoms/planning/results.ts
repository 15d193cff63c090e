import type { PlanResult } from '@cinema/planner';
import { atom } from 'jotai';

import type { Film, Tuning } from '@/lib/models';
import type { PlanMaker } from '@/utils/plans/planMaker';
import type { Span } from '@/utils/plans/spans';
import { type EmptyResult, explainEmptyResult } from '@/utils/tuning/emptyResult';
import { listOffers } from '@/utils/tuning/offers';
import { searchPlans } from '@/utils/tuning/query';
import { listOptionalMustSees } from '@/utils/tuning/rules/filmRules';
import type { SearchDay } from '@/utils/tuning/searchDay';

import { createSteadyAtom } from '../steady';
import { axisAtom, planMakerAtom, searchDayAtom } from './searchDay';
import { tuningAtom } from './tuning';

export type Results = PlanResult & {
  day: SearchDay;
  tuning: Tuning;
  axis: Span;
  makePlan: PlanMaker;
  empty: EmptyResult | null;
};

/** A pure function of the snapshot, the tuning and the clock. Null without a snapshot. */
export const resultsAtom = atom((get): Results | null => {
  const [day, makePlan, tuning] = [get(searchDayAtom), get(planMakerAtom), get(tuningAtom)];
  if (!day || !makePlan) return null;
  const result = searchPlans(tuning, day);
  const empty =
    result.combinations.length > 0 ? null : explainEmptyResult(tuning, day, result.conflictFilmIds);
  return { ...result, day, tuning, axis: get(axisAtom), makePlan, empty };
});

export const offersAtom = atom((get) => {
  const results = get(resultsAtom);
  const best = results?.combinations[0];
  return best ? listOffers(results.tuning, results.day, best) : [];
});

export const optionalMustSeesAtom = createSteadyAtom((get): Film[] => {
  const day = get(searchDayAtom);
  return day ? listOptionalMustSees(get(tuningAtom), day) : [];
});
