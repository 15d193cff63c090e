import { createStore } from 'jotai';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { resultsAtom } from '@/atoms/planning/results';
import { tuningAtom } from '@/atoms/planning/tuning';
import { loadDayAtom } from '@/atoms/snapshots/currentDay';
import { i18n } from '@/lib/translations/i18n';
import { createWording } from '@/utils/wording';

import { standInForBackend } from './standInBackend';
import { DATE, MORNING, RIVERSIDE } from './timetables';

export const ENGLISH = createWording(i18n.t, 'en');

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

/** Sets Seoul's time on the test day. Call it before the day is opened. */
export function setClock(time) {
  jest.setSystemTime(Date.parse(`${DATE}T${time}+09:00`));
}

/** The app's state without its screens, as Results has it at 08:00 in Seoul. */
export async function openDay(showings, tuning = {}, status = 'ok') {
  const [store, backend] = [createStore(), standInForBackend(showings)];
  backend.status = status;
  store.set(plannerStateAtom, { cinema: RIVERSIDE, date: DATE });
  await store.set(loadDayAtom, 'open');
  store.set(tuningAtom, tuning);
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

export function mark(mode, ...films) {
  const updatedAt = new Date(MORNING).toISOString();
  return films.map((filmId) => ({ chain: 'A', filmId, filmTitle: filmId, mode, updatedAt }));
}

export function chooseVersion(filmId, format) {
  return [{ chain: 'A', filmId, filmTitle: filmId, chosen: [{ format }] }];
}
