import { createStore } from 'jotai';

import { listFiles } from '@/storage/files/disk';

import { listPlans, openDay } from '../../../../testing/plannerStore';
import { DATE, inventPlan, OLD_TOWN, RIVERSIDE, showing } from '../../../../testing/timetables';
import { savedPlansAtom, savePlanAtom } from '../../archive/savedPlans';
import { plannerStateAtom } from '../../planning/plannerState';
import { clearCacheAtom, pruneCacheAtom } from '../cache';
import { dayLoadAtom, isStaleAtom, loadDayAtom, snapshotAtom } from '../currentDay';

const TOMORROW = '2027-01-10';
const pairOf = (first, second, extra) => [
  showing(first, '10:00-12:00', extra),
  showing(second, '12:20-14:00', extra),
];
const PAIR = pairOf('X', 'Y');
const listSnapshots = () => listFiles().filter((name) => name.startsWith('snapshot'));

test('a snapshot is fetched again only after ten minutes, also across a restart', async () => {
  const { backend } = await openDay(PAIR);
  jest.advanceTimersByTime(9 * 60_000);
  const restarted = createStore();
  await restarted.set(loadDayAtom, 'open');
  expect(listPlans(restarted)).toEqual(['X Y']);
  expect(backend.requests).toHaveLength(1);

  jest.advanceTimersByTime(60_000);
  await restarted.set(loadDayAtom, 'open');
  expect(backend.requests).toHaveLength(2);
});

test('Refresh fetches a fresh snapshot, once however often it is tapped', async () => {
  const { store, backend } = await openDay(PAIR);
  backend.showings = pairOf('P', 'Q');
  await Promise.all([store.set(loadDayAtom, 'refresh'), store.set(loadDayAtom, 'refresh')]);
  expect(listPlans(store)).toEqual(['P Q']);
  expect(backend.requests).toHaveLength(2);
});

test.each([
  ['cinema', { cinema: OLD_TOWN }, { cinemaId: OLD_TOWN.id }],
  ['date', { date: TOMORROW }, { date: TOMORROW }],
])('a late reply is not shown for another %s', async (_name, choice, extra) => {
  const { store, backend } = await openDay([...PAIR, ...pairOf('P', 'Q', extra)]);
  let release;
  backend.before = () => new Promise((resolve) => (release = resolve));
  const late = store.set(loadDayAtom, 'refresh');
  backend.before = async () => {};
  store.set(plannerStateAtom, choice);
  expect(store.get(snapshotAtom)).toBeNull();
  await store.set(loadDayAtom, 'open');
  release();
  await late;
  expect(listPlans(store)).toEqual(['P Q']);
});

test.each([
  ['partial', 'unreadable'],
  ['failed', 'refused'],
])('a %s reply with no showings leaves the good snapshot, as stale', async (status, failure) => {
  const { store, backend } = await openDay(PAIR);
  Object.assign(backend, { status, showings: [] });
  await store.set(loadDayAtom, 'refresh');
  expect(listPlans(store)).toEqual(['X Y']);
  expect(store.get(dayLoadAtom).failure).toBe(failure);
  expect(store.get(isStaleAtom)).toBe(true);
});

test('Clear cache removes the snapshots, from memory too, and keeps saved plans', async () => {
  const { store } = await openDay(PAIR);
  store.set(savePlanAtom, inventPlan(...PAIR));
  store.set(clearCacheAtom);
  expect(store.get(snapshotAtom)).toBeNull();
  expect(listSnapshots()).toEqual([]);
  expect(createStore().get(savedPlansAtom)).toHaveLength(1);
  expect(createStore().get(plannerStateAtom).cinema).toEqual(RIVERSIDE);
});

test('a snapshot is deleted once its date has passed', async () => {
  const { store } = await openDay(PAIR);
  store.set(pruneCacheAtom, DATE);
  expect(listSnapshots()).toHaveLength(1);
  store.set(pruneCacheAtom, TOMORROW);
  expect(listSnapshots()).toEqual([]);
});
