import { createStore } from 'jotai';

import { givesPlans } from '@/utils/tuning/query';

import { listPlans, openDay, setClock } from '../../../../testing/plannerStore';
import { DATE, showing } from '../../../../testing/timetables';
import { clearCacheAtom } from '../../snapshots/cache';
import { loadDayAtom } from '../../snapshots/currentDay';
import { pinsAtom, prunePinsAtom, withdrawnPinsAtom } from '../pins';
import { resultsAtom } from '../results';
import { tuningAtom } from '../tuning';

const TICKET = showing('X', '10:00-12:00');
const REST = [showing('Y', '13:00-15:00'), showing('Z', '16:00-18:00')];

async function refetchAfterPinning(reply, time = '08:00') {
  const { store, backend } = await openDay([TICKET, ...REST], { pins: [TICKET] });
  store.set(clearCacheAtom);
  Object.assign(backend, reply);
  setClock(time);
  const restarted = createStore();
  await restarted.set(loadDayAtom, 'open');
  return restarted;
}

test.each([
  ['has begun', { showings: REST }, '10:30'],
  ['a partial reply lacks', { showings: REST, status: 'partial' }, '08:00'],
])('a pin that %s stays in the plans and on the axis, with unknown seats', async (_name, reply, time) => {
  const store = await refetchAfterPinning(reply, time);
  const { axis, combinations, makePlan } = store.get(resultsAtom);
  expect(listPlans(store)).toEqual(['X Y Z', 'X Z']);
  expect(makePlan(combinations[0])).toMatchObject({
    showings: [{ seatsLeft: null }, {}, {}],
    colorIndexes: [2, 0, 1],
  });
  expect(axis.start).toBe(600);
});

test('a fix that lifts a pin does not count on its showing, which the chain no longer lists', async () => {
  const store = await refetchAfterPinning({ showings: [REST[0]], status: 'partial' });
  const { tuning, day } = store.get(resultsAtom);
  expect([givesPlans(tuning, day), givesPlans({ ...tuning, pins: [] }, day)]).toEqual([true, false]);
});

test('a pin follows its showing to another hall', async () => {
  const store = await refetchAfterPinning({ showings: [{ ...TICKET, id: 'moved', screen: '2관' }, ...REST] });
  expect(store.get(resultsAtom).combinations.map(({ showingIds }) => showingIds[0])).toEqual([
    'moved',
    'moved',
  ]);
});

test('a pin that is withdrawn before it begins stops, and is reported until dismissed', async () => {
  const store = await refetchAfterPinning({ showings: REST });
  expect(listPlans(store)).toEqual(['Y Z']);
  expect(createStore().get(withdrawnPinsAtom)).toMatchObject([{ id: TICKET.id }]);
  store.set(withdrawnPinsAtom);
  expect(createStore().get(withdrawnPinsAtom)).toEqual([]);
});

test('a pin holds for its own date, until that has passed', async () => {
  const { store } = await openDay([TICKET, ...REST], { pins: [TICKET] });
  store.set(tuningAtom, { date: '2027-01-10' });
  await store.set(loadDayAtom, 'open');
  expect(store.get(pinsAtom)).toEqual([]);

  store.set(tuningAtom, { date: DATE });
  store.set(prunePinsAtom, DATE);
  expect(store.get(pinsAtom)).toHaveLength(1);
  store.set(prunePinsAtom, '2027-01-10');
  expect(store.get(pinsAtom)).toEqual([]);
});
