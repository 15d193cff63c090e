import type { Showing } from '@cinema/showtimes';
import { type Atom, atom } from 'jotai';

import type { CinemaDay, SavedPlan } from '@/lib/models';
import { checkSavedPlan, type PlanCheck } from '@/utils/plans/checkSavedPlan';

import { nowAtom, openDateAtom } from '../clock';
import { chosenPlanAtom } from '../planning/chosenPlan';
import { editPinsAtom, pinsAtom } from '../planning/pins';
import { plannerStateAtom } from '../planning/plannerState';
import { getDayLoadAtom } from '../snapshots/dayLoads';
import { toastAtom } from '../toast';

/** A saved plan against the newest snapshot on the device. Null, with no snapshot read, once its date has passed. */
export function createPlanCheckAtom(plan: SavedPlan): Atom<PlanCheck | null> {
  return atom((get) => {
    if (plan.date < get(openDateAtom)) return null;
    return checkSavedPlan(plan, get(getDayLoadAtom(get, plan)).snapshot, get(nowAtom));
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
