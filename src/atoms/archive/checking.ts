import type { Showing } from '@cinema/showtimes';
import { type Atom, atom } from 'jotai';

import type { CinemaDay, SavedPlan } from '@/lib/models';
import { checkSavedPlan, type PlanCheck } from '@/utils/plans/checkSavedPlan';

import { nowAtom, openDateAtom } from '../clock';
import { chosenPlanAtom } from '../planning/chosenPlan';
import { editPinsAtom, pinsAtom } from '../planning/pins';
import { plannerStateAtom } from '../planning/plannerState';
import { type DayLoad, getDayLoadAtom } from '../snapshots/dayLoads';
import { toastAtom } from '../toast';

export type LoadedCheck = PlanCheck & Pick<DayLoad, 'isLoading' | 'failure'>;

/** A saved plan against the newest snapshot on the device. Null, with no snapshot read, once its date has passed. */
export function createPlanCheckAtom(plan: SavedPlan): Atom<LoadedCheck | null> {
  return atom((get) => {
    if (plan.date < get(openDateAtom)) return null;
    const { snapshot, isLoading, failure } = get(getDayLoadAtom(get, plan));
    return { ...checkSavedPlan(plan, snapshot, get(nowAtom)), isLoading, failure };
  });
}

/** Makes a day current, with these showings as its only pins. Returns whether that was stored. */
export const replanAtom = atom(null, (get, set, { cinema, date }: CinemaDay, kept: readonly Showing[]) => {
  set(plannerStateAtom, { cinema, date });
  set(chosenPlanAtom, null);
  const earlier = get(pinsAtom);
  if (!set(editPinsAtom, earlier, kept)) return false;
  if (earlier.length + kept.length > 0) {
    set(toastAtom, {
      key: kept.length > 0 ? 'checking.pinned' : 'checking.unpinned',
      onUndo: () => set(editPinsAtom, kept, earlier),
    });
  }
  return true;
});
