import { atom } from 'jotai';

import { listLimits } from '@/utils/tuning/rules';
import { UNKNOWN_DAY } from '@/utils/tuning/searchDay';

import { stripDateAtom } from './plannerState';
import { searchDayAtom } from './searchDay';
import { tuningAtom } from './tuning';

export const limitsAtom = atom((get) => listLimits(get(tuningAtom), get(searchDayAtom) ?? UNKNOWN_DAY));

/** What Home's Details row sums up. Home reads no snapshot, and its date may be ahead of the open results'. */
export const homeLimitsAtom = atom((get) => {
  const tuning = get(tuningAtom);
  const pins = tuning.pins.filter(({ date }) => date === get(stripDateAtom));
  return listLimits({ ...tuning, pins }, UNKNOWN_DAY).filter(
    ({ rule, clear }) => clear || rule === 'maxFilms',
  );
});

/** The marks that bear on the day: an excluded film that is not listed changes nothing. */
export const markCountAtom = atom(
  (get) =>
    get(tuningAtom).marks.filter(
      ({ mode, filmId }) => mode === 'must' || get(searchDayAtom)?.filmIds.has(filmId),
    ).length,
);
