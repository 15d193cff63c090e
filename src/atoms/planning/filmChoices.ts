import type { Chain } from '@cinema/showtimes';
import { atom, type Setter } from 'jotai';

import type { FilmChoices } from '@/lib/models';
import { filmMarksFile, filmVersionsFile, onlyMustSeesFile } from '@/storage/tuningFiles';
import { areSameChoices, dropsAChoice, replayEdit } from '@/utils/tuning/choiceEdits';
import { toChainFilmKey } from '@/utils/tuning/filmChoices';

import { createCollectionAtom } from '../stored';
import { toastAtom } from '../toast';
import { editPinsAtom, pinsAtom } from './pins';
import { cinemaAtom } from './plannerState';

const allMarksAtom = createCollectionAtom(filmMarksFile);
const allVersionsAtom = createCollectionAtom(filmVersionsFile);
const onlyMustSeesAtom = createCollectionAtom(onlyMustSeesFile);

function storeEdit(set: Setter, chain: Chain, before: FilmChoices, after: FilmChoices): boolean {
  const toChains = ({ onlyMustSees }: FilmChoices): Chain[] => (onlyMustSees ? [chain] : []);
  return (
    set(allMarksAtom, (stored) => replayEdit(stored, before.marks, after.marks, toChainFilmKey)) &&
    set(allVersionsAtom, (stored) => replayEdit(stored, before.versions, after.versions, toChainFilmKey)) &&
    set(onlyMustSeesAtom, (stored) => replayEdit(stored, toChains(before), toChains(after), String)) &&
    set(editPinsAtom, before.pins, after.pins)
  );
}

export const filmChoicesAtom = atom((get): FilmChoices => {
  const isCurrent = (chain: Chain): boolean => chain === get(cinemaAtom)?.chain;
  return {
    marks: get(allMarksAtom).filter(({ chain }) => isCurrent(chain)),
    versions: get(allVersionsAtom).filter(({ chain }) => isCurrent(chain)),
    pins: get(pinsAtom),
    onlyMustSees: get(onlyMustSeesAtom).some(isCurrent),
  };
});

/** Stores what differs between `before` and `after`, with Undo if that drops a choice. Returns whether it worked. */
export const editChoicesAtom = atom(null, (get, set, before: FilmChoices, after: FilmChoices) => {
  const chain = get(cinemaAtom)?.chain;
  if (!chain || areSameChoices(before, after)) return true;
  if (!storeEdit(set, chain, before, after)) return false;
  if (dropsAChoice(before, after)) {
    set(toastAtom, { key: 'films.changed', onUndo: () => storeEdit(set, chain, after, before) });
  }
  return true;
});
