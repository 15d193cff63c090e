import type { Cinema } from '@cinema/showtimes';
import { atom } from 'jotai';

import { MAX_FAVOURITES } from '@/lib/limits';
import { favouritesFile } from '@/storage/cinemaFiles';

import { cinemaAtom, plannerStateAtom } from '../planning/plannerState';
import { createCollectionAtom } from '../stored';
import { toastAtom } from '../toast';

const favouritesAtom = createCollectionAtom(favouritesFile);

export const myCinemasAtom = atom((get) => get(favouritesAtom).map(({ cinema }) => cinema));

export const toggleFavouriteAtom = atom(null, (get, set, cinema: Cinema) => {
  const wasFavourite = get(myCinemasAtom).some(({ id }) => id === cinema.id);
  set(favouritesAtom, (favourites) => {
    const others = favourites.filter((favourite) => favourite.cinema.id !== cinema.id);
    if (wasFavourite) return others;
    if (others.length < MAX_FAVOURITES) return [...others, { cinema, addedAt: new Date().toISOString() }];
    set(toastAtom, { key: 'search.full', values: { limit: MAX_FAVOURITES } });
    return favourites;
  });

  // The first star is enough to start planning.
  if (!wasFavourite && !get(cinemaAtom)) set(plannerStateAtom, { cinema });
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
