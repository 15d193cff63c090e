import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';

import { DEFAULT_VIEW, NO_CHOICES, type Tuning } from '@/lib/models';
import { resultViewFile } from '@/storage/tuningFiles';
import { areSameChoices } from '@/utils/tuning/choiceEdits';

import { createSteadyAtom } from '../steady';
import { createPreferenceAtom } from '../stored';
import { editChoicesAtom, filmChoicesAtom } from './filmChoices';
import { plannerStateAtom } from './plannerState';

export const resultViewAtom = createPreferenceAtom(resultViewFile, () => DEFAULT_VIEW);

const steadyTuningAtom = createSteadyAtom(
  (get): Tuning => ({ ...get(plannerStateAtom), ...get(resultViewAtom), ...get(filmChoicesAtom) }),
  (a, b) => isEqual({ ...a, ...NO_CHOICES }, { ...b, ...NO_CHOICES }) && areSameChoices(a, b),
);

/** It is a new object only when it says something new. Write the fields to change. */
export const tuningAtom = atom(
  (get) => get(steadyTuningAtom),
  (get, set, patch: Partial<Tuning>) => {
    const before = get(steadyTuningAtom);
    const { sort, countFilter, showAllOfCount, marks, versions, pins, onlyMustSees, ...state } = {
      ...before,
      ...patch,
    };
    set(plannerStateAtom, state);
    set(resultViewAtom, { sort, countFilter, showAllOfCount });
    set(editChoicesAtom, before, { marks, versions, pins, onlyMustSees });
  },
);
