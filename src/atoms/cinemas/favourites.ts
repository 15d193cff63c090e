import type { Cinema } from '@cinema/showtimes';
import { atom, type ExtractAtomValue } from 'jotai';

import { MAX_FAVOURITES } from '@/lib/limits';
import { favouritesFile } from '@/storage/cinemaFiles';

import { cinemaAtom, plannerStateAtom } from '../planning/plannerState';
import { createCollectionAtom } from '../stored';
import { toastAtom } from '../toast';

const favouritesAtom = createCollectionAtom(favouritesFile);

type Favourite = ExtractAtomValue<typeof favouritesAtom>[number];

export const myCinemasAtom = atom((get) => get(favouritesAtom).map(({ cinema }) => cinema));

const insertFavouriteAtom = atom(null, (_get, set, favourite: Favourite, place: number) => {
  set(favouritesAtom, (favourites) => {
    const others = favourites.filter(({ cinema }) => cinema.id !== favourite.cinema.id);
    if (others.length < MAX_FAVOURITES) return [...others.slice(0, place), favourite, ...others.slice(place)];
    set(toastAtom, { key: 'search.full', values: { limit: MAX_FAVOURITES } });
    return favourites;
  });
});

export const toggleFavouriteAtom = atom(null, (get, set, cinema: Cinema) => {
  const isIt = (favourite: Favourite): boolean => favourite.cinema.id === cinema.id;
  const place = get(favouritesAtom).findIndex(isIt);
  const starred = get(favouritesAtom)[place];

  if (!starred) {
    set(insertFavouriteAtom, { cinema, addedAt: new Date().toISOString() }, MAX_FAVOURITES);

    // The first star is enough to start planning.
    if (!get(cinemaAtom)) set(plannerStateAtom, { cinema });
  } else if (set(favouritesAtom, (favourites) => favourites.filter((favourite) => !isIt(favourite)))) {
    set(toastAtom, { key: 'settings.removed', onUndo: () => set(insertFavouriteAtom, starred, place) });
  }
});

export const moveFavouriteAtom = atom(null, (_get, set, cinemaId: string, places: number) => {
  set(favouritesAtom, (favourites) => {
    const from = favourites.findIndex(({ cinema }) => cinema.id === cinemaId);
    if (from < 0) return favourites;
    const moved = favourites.slice();
    moved.splice(Math.max(0, from + places), 0, ...moved.splice(from, 1));
    return moved;
  });
});
