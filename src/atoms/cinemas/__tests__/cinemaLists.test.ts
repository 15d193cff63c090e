import { File } from 'expo-file-system';
import { createStore } from 'jotai';

import { standInForBackend } from '../../../../testing/standInBackend';
import { inventCinema, MORNING, RIVERSIDE } from '../../../../testing/timetables';
import { cinemaListsAtom, loadCinemasAtom } from '../cinemaLists';

const HILL = inventCinema('A', '2', '언덕', 'Hill');
const LAKE = inventCinema('A', '3', '호수', 'Lake');
const SAMPLE = inventCinema('A', 'sample-1', '본보기', 'Sample');
const [EARLIER, LATER] = [MORNING - 1, MORNING + 1].map((time) => new Date(time).toISOString());

const offline = async () => Promise.reject(new Error('offline'));
const listNames = (store) => store.get(cinemaListsAtom)[0].cinemas.map(({ nameEn }) => nameEn);

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

async function loadFirst(...cinemas) {
  const [store, backend] = [createStore(), standInForBackend()];
  backend.cinemas.splice(0, 1, ...cinemas);
  await store.set(loadCinemasAtom);
  return { store, backend };
}

test.each([
  ['a whole list', { cinemas: [HILL, LAKE] }, 'Hill Lake', null],
  ['a partial list', { status: 'partial', cinemas: [HILL, LAKE] }, 'Riverside Hill Lake', 'incomplete'],
  ['an empty list', { cinemas: [] }, 'Riverside Hill', 'incomplete'],
  ['an empty partial list', { status: 'partial', cinemas: [] }, 'Riverside Hill', 'incomplete'],
  ['one bad record', { cinemas: [{ ...HILL, name: 7 }, LAKE] }, 'Riverside Hill Lake', 'incomplete'],
  ['a new name', { cinemas: [RIVERSIDE, { ...HILL, nameEn: 'Peak' }] }, 'Riverside Peak', null],
  ['a refusal', { status: 'failed' }, 'Riverside Hill', 'incomplete'],
  ['a 403', { status: 'failed', reason: 'forbidden' }, 'Riverside Hill', 'forbidden'],
  ['a newer copy', { status: 'failed', fetchedAt: LATER, cinemas: [LAKE] }, 'Lake', 'incomplete'],
  [
    'an older copy',
    { status: 'failed', fetchedAt: EARLIER, cinemas: [LAKE] },
    'Riverside Hill',
    'incomplete',
  ],
  ['no connection', { before: offline }, 'Riverside Hill', null],
])('Riverside and Hill are known, then comes %s', async (_name, reply, names, problem) => {
  const { store, backend } = await loadFirst(RIVERSIDE, HILL);
  Object.assign(backend, reply);
  await store.set(loadCinemasAtom);
  expect(listNames(store)).toEqual(names.split(' '));
  expect(listNames(createStore())).toEqual(names.split(' '));
  expect(store.get(cinemaListsAtom)[0].problem).toBe(problem);
});

test.each([
  [{ status: 'failed' }, []],
  [{ status: 'partial' }, ['Lake']],
  [{ fetchedAt: EARLIER }, ['Lake']],
  [{ before: offline }, ['Sample']],
])('a cached sample never stands in for a real chain: %j leaves %j', async (reply, names) => {
  const { store, backend } = await loadFirst(SAMPLE);
  Object.assign(backend, { cinemas: [LAKE] }, reply);
  await store.set(loadCinemasAtom);
  expect(listNames(store)).toEqual(names);
});

test('a list that repeats the cached one is neither drawn nor stored again', async () => {
  const { store, backend } = await loadFirst(RIVERSIDE, HILL);
  backend.cinemas = backend.cinemas.map((cinema) => ({ ...cinema, cachedAt: LATER }));
  const [redraw, write] = [jest.fn(), jest.spyOn(File.prototype, 'write')];
  store.sub(cinemaListsAtom, redraw);
  await store.set(loadCinemasAtom);
  expect(backend.requests).toHaveLength(6);
  expect(redraw).not.toHaveBeenCalled();
  expect(write).not.toHaveBeenCalled();
});
