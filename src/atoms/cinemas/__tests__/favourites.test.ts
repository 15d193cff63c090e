import { createStore } from 'jotai';

import { MAX_FAVOURITES } from '@/lib/limits';
import { favouritesFile } from '@/storage/cinemaFiles';

import { inventCinema } from '../../../../testing/timetables';
import { toastAtom } from '../../toast';
import { moveFavouriteAtom, myCinemasAtom, toggleFavouriteAtom } from '../favourites';

function star(...names) {
  const store = createStore();
  const toggle = (name) => store.set(toggleFavouriteAtom, inventCinema('A', name, name, name));
  names.forEach(toggle);
  return { store, toggle, getToast: () => store.get(toastAtom) };
}

const listStored = () =>
  createStore()
    .get(myCinemasAtom)
    .map(({ name }) => name);

test('a cinema moves up, and stays there', () => {
  star('1', '2', '3').store.set(moveFavouriteAtom, 'A:2', -1);
  expect(listStored()).toEqual(['2', '1', '3']);
});

test('Undo puts a removed cinema back in its place', () => {
  const { toggle, getToast } = star('1', '2', '3');
  toggle('2');
  expect(listStored()).toEqual(['1', '3']);
  getToast().onUndo();
  expect(listStored()).toEqual(['1', '2', '3']);
});

test('Undo does not list twice a cinema that was starred again', () => {
  const { toggle, getToast } = star('1', '2');
  toggle('1');
  toggle('1');
  getToast().onUndo();
  expect(listStored()).toEqual(['1', '2']);
});

test('Undo evicts nothing when the list has filled up since', () => {
  const { toggle, getToast } = star(...Array.from({ length: MAX_FAVOURITES }, (_, index) => `${index}`));
  toggle('0');
  toggle('99');
  const before = listStored();
  getToast().onUndo();
  expect(listStored()).toEqual(before);
  expect(getToast().key).toBe('search.full');
});

test('a removal that cannot be stored is shown as a failure, with no Undo', () => {
  const { store, toggle, getToast } = star('1');
  jest.spyOn(favouritesFile, 'save').mockImplementation(() => {
    throw new Error('The disk is full.');
  });
  toggle('1');
  expect(getToast()).toEqual({ key: 'storage.writeFailed' });
  expect(store.get(myCinemasAtom)).toHaveLength(1);
});
