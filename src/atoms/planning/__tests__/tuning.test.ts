import { File } from 'expo-file-system';
import { createStore } from 'jotai';

import { chooseVersion, listPlans, mark, openDay, setClock } from '../../../../testing/plannerStore';
import { showing } from '../../../../testing/timetables';
import { loadDayAtom } from '../../snapshots/currentDay';
import { toastAtom } from '../../toast';
import { stripDateAtom } from '../plannerState';
import { resultsAtom } from '../results';
import { tuningAtom } from '../tuning';

const [X, Y] = [showing('X', '10:00-12:00'), showing('Y', '13:00-15:00')];

test.each([
  ['mostFilms', 'B C D'],
  ['leastWait', 'C D'],
  ['earliestStart', 'A D'],
  ['earliestEnd', 'B E'],
])('sorted by %s, the list opens with %s', async (sort, first) => {
  const { store } = await openDay([
    showing('A', '09:00-14:30'),
    showing('B', '10:00-12:00'),
    showing('C', '13:00-15:00'),
    showing('D', '15:10-18:00'),
    showing('E', '14:00-16:00'),
  ]);
  store.set(tuningAtom, { sort });
  expect(listPlans(store)[0]).toBe(first);
});

test('every setting survives a restart', async () => {
  const settings = {
    sort: 'leastWait',
    finishBy: 1380,
    lunch: true,
    mealMin: 60,
    minSeats: 8,
    skipSpecialHalls: true,
    marks: mark('must', 'Y'),
    versions: chooseVersion('Y', '2D'),
    onlyMustSees: true,
  };
  await openDay([X, Y], { ...settings, pins: [X] });
  expect(createStore().get(tuningAtom)).toMatchObject({ ...settings, pins: [{ id: X.id }] });
});

test('a write that changes nothing leaves the results alone', async () => {
  const { store } = await openDay([X, Y], { marks: mark('must', 'X', 'Y') });
  const results = store.get(resultsAtom);
  const markedAgain = mark('must', 'Y', 'X').map((again) => ({
    ...again,
    updatedAt: '2027-01-09T00:00:00.000Z',
  }));
  store.set(tuningAtom, { countFilter: 'all', breakMin: 10, marks: markedAgain });
  expect(store.get(resultsAtom)).toBe(results);
});

test.each([
  ['marks', ({ filmId }) => mark('must', filmId)],
  ['versions', ({ filmId }) => chooseVersion(filmId, '2D')],
  ['pins', (pin) => [pin]],
])('two tabs keep each other’s %s, and removing one can be undone', async (field, choose) => {
  const readStored = () => createStore().get(tuningAtom)[field];
  const listStored = () =>
    readStored()
      .map(({ filmId }) => filmId)
      .sort();
  const [first, second] = [(await openDay([X, Y])).store, (await openDay([X, Y])).store];
  first.set(tuningAtom, { [field]: choose(X) });
  second.set(tuningAtom, { [field]: choose(Y) });
  expect(listStored()).toEqual(['X', 'Y']);
  expect(first.get(toastAtom)).toBeNull();

  first.set(tuningAtom, { [field]: [] });
  expect(listStored()).toEqual(['Y']);
  first.get(toastAtom).onUndo();
  expect(listStored()).toEqual(['X', 'Y']);
});

test.each([
  ['a setting still takes effect', { breakMin: 5 }, { breakMin: 5 }],
  ['a mark is not shown as kept', { marks: mark('must', 'X') }, { marks: [] }],
])('on a full disk %s, and the failure is shown', async (_name, change, expected) => {
  const { store } = await openDay([X, Y]);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('no space left');
  });
  store.set(tuningAtom, change);
  expect(store.get(tuningAtom)).toMatchObject(expected);
  expect(store.get(toastAtom).key).toBe('storage.writeFailed');
});

test('Home moves a date that has passed to today', async () => {
  const { store } = await openDay([], { date: '2027-01-08' });
  expect(store.get(stripDateAtom)).toBe('2027-01-09');
});

test('the time axis covers only what can still be planned', async () => {
  setClock('11:00');
  const { store } = await openDay([X, Y, showing('Z', '20:00-22:00')], { timeTo: 18 * 60 });
  expect(store.get(resultsAtom).axis).toEqual({ start: 13 * 60, end: 15 * 60 });
});

test('a film keeps its colour when a refetch changes the day', async () => {
  const { store, backend } = await openDay([X, Y]);
  backend.showings = [X, Y, showing('Y', '16:00-18:00')];
  await store.set(loadDayAtom, 'refresh');
  const { combinations, makePlan } = store.get(resultsAtom);
  expect(makePlan(combinations[0]).colorIndexes).toEqual([0, 1]);
});
