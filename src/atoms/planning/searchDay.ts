import { getMinutesInto } from '@cinema/showtimes';
import { atom } from 'jotai';

import { createPlanMaker } from '@/utils/plans/planMaker';
import { toSpan } from '@/utils/plans/spans';
import { createAxis } from '@/utils/plans/timeAxis';
import { listFilms } from '@/utils/snapshots/films';
import { listMeals } from '@/utils/tuning/rules/mealRules';
import { createTimetable, type SearchDay } from '@/utils/tuning/searchDay';

import { nowAtom } from '../clock';
import { snapshotAtom } from '../snapshots/currentDay';
import { createSteadyAtom } from '../steady';
import { pinsAtom } from './pins';
import { cinemaAtom, dateAtom, plannerStateAtom } from './plannerState';

const timeFromAtom = atom((get) => get(plannerStateAtom).timeFrom);
const timeToAtom = atom((get) => get(plannerStateAtom).timeTo);

const unlistedPinsAtom = createSteadyAtom((get) =>
  get(pinsAtom).filter((pin) => !get(snapshotAtom)?.showings.some(({ id }) => id === pin.id)),
);

// Made once per snapshot, never per tap.
const timetableAtom = atom((get) => {
  const snapshot = get(snapshotAtom);
  return snapshot && createTimetable(snapshot, get(unlistedPinsAtom));
});

const spansAtom = atom((get) => get(timetableAtom)?.showings.map(toSpan) ?? []);

const notBeforeAtom = atom((get) => {
  const minutes = Math.ceil(getMinutesInto(get(dateAtom), get(nowAtom)));
  return minutes > 0 ? minutes : null;
});

const mealsAtom = createSteadyAtom((get) => listMeals(get(plannerStateAtom), get(notBeforeAtom)));

const dayPlanMakerAtom = atom((get) => {
  const [cinema, snapshot] = [get(cinemaAtom), get(snapshotAtom)];
  return cinema && snapshot && createPlanMaker(cinema, snapshot, get(unlistedPinsAtom));
});

/** Null without a snapshot. */
export const searchDayAtom = atom((get): SearchDay | null => {
  const timetable = get(timetableAtom);
  return timetable && { ...timetable, notBefore: get(notBeforeAtom) };
});

export const planMakerAtom = atom((get) => get(dayPlanMakerAtom)?.(get(mealsAtom)) ?? null);

export const filmsOfDayAtom = atom((get) => listFilms(get(timetableAtom)?.showings ?? []));

// It ignores the toolbar, so bars stay put while tuning.
export const axisAtom = createSteadyAtom((get) => {
  const [from, to] = [Math.max(get(timeFromAtom), get(notBeforeAtom) ?? 0), get(timeToAtom)];
  const inRange = get(spansAtom).filter(({ start }) => start >= from && start <= to);
  return createAxis([...inRange, ...get(pinsAtom).map(toSpan)]);
});
