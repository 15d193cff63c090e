import { togglePin } from '@/utils/tuning/choiceEdits';

import { openDay } from '../../../../testing/plannerStore';
import { inventPlan, showing } from '../../../../testing/timetables';
import { loadDayAtom } from '../../snapshots/currentDay';
import { toastAtom } from '../../toast';
import { changePlanAtom, chosenPlanAtom } from '../chosenPlan';
import { tuningAtom } from '../tuning';

const [X, Y, Z] = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00'), showing('Z', '13:00-15:00')];
const PLAN = inventPlan(X, Y);

async function choose(pins = []) {
  const { store, backend } = await openDay([X, Y, Z], { pins });
  store.sub(chosenPlanAtom, () => {});
  store.set(chosenPlanAtom, PLAN);
  return { store, backend };
}

test.each([
  ['the count that is already on', () => ({ countFilter: 'all' }), PLAN],
  ['Apply with no change', ({ marks }) => ({ marks: [...marks] }), PLAN],
  ['a pin on one of its showings', (tuning) => togglePin(tuning, Y), PLAN],
  ['a pin on another showing', (tuning) => togglePin(tuning, Z), null],
  ['another sort', () => ({ sort: 'leastWait' }), null],
])('the choice after %s', async (_, change, chosen) => {
  const { store } = await choose();
  store.set(tuningAtom, change(store.get(tuningAtom)));
  expect(store.get(chosenPlanAtom)).toBe(chosen);
});

test.each([
  ['withdraws', [X, Z], []],
  ['moves', [X, { ...Y, id: 'moved', screen: '2관' }], ['moved']],
])('the choice outlasts a Refresh that %s its pinned showing', async (_, showings, pinIds) => {
  const { store, backend } = await choose([Y]);
  backend.showings = showings;
  await store.set(loadDayAtom, 'refresh');
  expect(store.get(tuningAtom).pins.map(({ id }) => id)).toEqual(pinIds);
  expect(store.get(chosenPlanAtom)).toBe(PLAN);
});

test('a pinned showing can be replaced, and stays pinned', async () => {
  const { store } = await choose([Y]);
  const tuning = store.get(tuningAtom);
  store.set(changePlanAtom, [Z, X]);
  expect(store.get(chosenPlanAtom)).toMatchObject({ showings: [X, Z], totalWaitMin: 60 });
  expect(store.get(tuningAtom)).toBe(tuning);
});

test('Undo leaves alone a plan that was chosen after the change', async () => {
  const { store } = await choose();
  const later = inventPlan(X, Z);
  store.set(changePlanAtom, [X, Z]);
  store.set(chosenPlanAtom, later);
  store.get(toastAtom).onUndo();
  expect(store.get(chosenPlanAtom)).toBe(later);
});
