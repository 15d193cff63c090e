import { atom, type ExtractAtomValue } from 'jotai';

import { isRecent } from '@/utils/snapshots/isFresh';

import { nowAtom, openDateAtom } from '../clock';
import { currentDayAtom, dateAtom } from '../planning/plannerState';
import { getDayLoadAtom, loadCinemaDayAtom, UNOPENED } from './dayLoads';

/** Where the current day is held: another atom after a change of cinema or date, or a cleared cache. */
export const daySlotAtom = atom((get) => {
  const day = get(currentDayAtom);
  return day && getDayLoadAtom(get, day);
});

export const dayLoadAtom = atom((get) => {
  const slot = get(daySlotAtom);
  return slot ? get(slot) : UNOPENED;
});

export const hasDayPassedAtom = atom((get) => get(dateAtom) < get(openDateAtom));
export const snapshotAtom = atom((get) => (get(hasDayPassedAtom) ? null : get(dayLoadAtom).snapshot));

export const isStaleAtom = atom((get) => {
  const snapshot = get(snapshotAtom);
  return snapshot !== null && (get(dayLoadAtom).failure !== null || !isRecent(snapshot, get(nowAtom)));
});

export const loadDayAtom = atom(null, async (get, set, reason: 'open' | 'refresh') => {
  const day = get(currentDayAtom);
  if (day) await set(loadCinemaDayAtom, day, reason);
});

const headStartAtom = atom<ExtractAtomValue<typeof daySlotAtom>>(null);

/** Loads the day for Results before they open. */
export const startDayAtom = atom(null, (get, set) => {
  set(headStartAtom, get(daySlotAtom));
  return set(loadDayAtom, 'open');
});

/** Loads the day as Results open. After a head start it does not ask again, even if that has failed by now. */
export const openDayAtom = atom(null, (get, set) => {
  if (get(headStartAtom) !== get(daySlotAtom)) void set(loadDayAtom, 'open');
  set(headStartAtom, null);
});
