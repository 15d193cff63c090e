import { File } from 'expo-file-system';
import { createStore } from 'jotai';

import { allCinemasAtom, loadCinemasAtom } from '@/atoms/cinemas/cinemaLists';
import { loadDayAtom } from '@/atoms/snapshots/currentDay';
import { toastAtom } from '@/atoms/toast';

import { CACHE, DOCUMENTS, fillDisk, listStored, putInDocuments } from '../../../testing/deviceDisk';
import { listPlans, openDay } from '../../../testing/plannerStore';
import { showing } from '../../../testing/timetables';
import { getCinemaListFile } from '../cinemaFiles';
import { deleteCacheFiles } from '../files/cacheRoom';
import { languageFile } from '../settingsFiles';
import { deleteSnapshotsBefore, readSnapshot, saveSnapshot } from '../snapshotFiles';
import stored from './version1/files.json';

const KEY = '2027-01-09.A-1';
const OLD_CACHE = ['cinemas.A', `snapshot.${KEY}`];

describe('with the cache that 1.0 left among the documents', () => {
  beforeEach(() => OLD_CACHE.forEach((name) => putInDocuments(`${name}.a.json`, stored[name])));

  test('reading moves it to the cache folder', () => {
    expect(readSnapshot(KEY).showings).toEqual(stored[`snapshot.${KEY}`].data.showings);
    expect(getCinemaListFile('A').read()).toHaveLength(1);
    expect([listStored(DOCUMENTS), listStored(CACHE)]).toEqual([[], OLD_CACHE]);
  });

  test('a file that will not move is still read, and deleted once its date has passed', () => {
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(() => {
      throw new Error('no space left');
    });
    expect(readSnapshot(KEY)).toMatchObject({ cinemaId: 'A:1' });
    deleteSnapshotsBefore('2027-01-10');
    expect(listStored(DOCUMENTS)).toEqual(['cinemas.A']);
  });

  test('Clear cache removes it, and cache files that were set aside, and nothing else', () => {
    putInDocuments('aside.1.cinemas.B.a.json', 'damage');
    putInDocuments('aside.1.favourites.a.json', 'damage');
    languageFile.save('ko');
    deleteCacheFiles();
    expect([listStored(DOCUMENTS), listStored(CACHE)]).toEqual([['aside.1.favourites', 'language'], []]);
  });

  test('on a full disk the furthest date gives way, and no more than is needed', () => {
    saveSnapshot({ ...readSnapshot(KEY), date: '2027-01-15' });
    getCinemaListFile('A').read();
    fillDisk();
    languageFile.save('ko');
    expect(languageFile.read()).toBe('ko');
    expect(listStored(CACHE)).toEqual(OLD_CACHE);
  });
});

test('a cache that cannot be written is no failure, and keeps what it had', async () => {
  const first = showing('X', '10:00-12:00');
  const { store, backend } = await openDay([first, showing('Y', '12:20-14:00')]);
  fillDisk();
  backend.showings = [first, showing('Z', '12:20-14:00')];
  await store.set(loadDayAtom, 'refresh');
  await store.set(loadCinemasAtom);
  expect(listPlans(store)).toEqual(['X Z']);
  expect(store.get(allCinemasAtom)).toHaveLength(3);
  expect(store.get(toastAtom)).toBeNull();
  expect(listPlans(createStore())).toEqual(['X Y']);
});
