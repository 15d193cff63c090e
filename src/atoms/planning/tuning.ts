import { atom } from 'jotai';

import type { FilmFilter, ResultView } from '@/lib/models';
import { filmMarksFile } from '@/storage/tuningFiles';
import { resultViewFile } from '@/storage/tuningFiles';
import type { Tuning } from '@/utils/tuning/query';

import { createCollectionAtom, createPreferenceAtom } from '../stored';
import { cinemaAtom, plannerStateAtom } from './plannerState';

const allMarksAtom = createCollectionAtom(filmMarksFile);

export const resultViewAtom = createPreferenceAtom<ResultView>(resultViewFile, () => ({
  sort: 'mostFilms',
  countFilter: 'all',
  showAllOfCount: false,
}));

/** The current chain's film marks. Writing replaces them, and returns whether that was stored. */
export const filmMarksAtom = atom(
  (get) => get(allMarksAtom).filter(({ chain }) => chain === get(cinemaAtom)?.chain),
  (get, set, marks: readonly FilmFilter[]) =>
    set(allMarksAtom, (all) => [...all.filter(({ chain }) => chain !== get(cinemaAtom)?.chain), ...marks]),
);

export const tuningAtom = atom(
  (get): Tuning => ({ state: get(plannerStateAtom), view: get(resultViewAtom), marks: get(filmMarksAtom) }),
  (get, set, { state, view, marks }: Tuning) => {
    if (state !== get(plannerStateAtom)) set(plannerStateAtom, state);
    if (marks !== get(filmMarksAtom)) set(filmMarksAtom, marks);
    set(resultViewAtom, view);
  },
);
