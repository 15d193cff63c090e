import { createStore } from 'jotai';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { resultsAtom } from '@/atoms/planning/results';
import { loadDayAtom } from '@/atoms/snapshots/currentDay';

import { standInForBackend } from './standInBackend';
import { DATE, MORNING, RIVERSIDE } from './timetables';

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

/** The app's state without its screens, as Results has it at 08:00 in Seoul. */
export async function openDay(showings) {
  const [store, backend] = [createStore(), standInForBackend(showings)];
  store.set(plannerStateAtom, { cinema: RIVERSIDE, date: DATE });
  await store.set(loadDayAtom, 'open');
  return { store, backend };
}

/** Each listed plan as its films, such as `X Y`. */
export function listPlans(store) {
  const { combinations, makePlan } = store.get(resultsAtom);
  return combinations.map((plan) =>
    makePlan(plan)
      .showings.map(({ filmId }) => filmId)
      .join(' '),
  );
}
