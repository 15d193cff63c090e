import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { MAX_SAVED_PLANS } from '@/lib/limits';
import type { Plan, SavedPlan } from '@/lib/models';
import { getSavedPlanFile, readSavedPlans } from '@/storage/archiveFiles';
import { groupByDate } from '@/utils/archive/archiveGroups';
import { findCopyDifference } from '@/utils/archive/differences';
import { toPlanKey } from '@/utils/plans/planKey';

import { openDateAtom } from '../clock';
import { writeOrReport } from '../stored';
import { toastAtom } from '../toast';

export const savedPlansAtom = atomWithLazy(() => readSavedPlans());

export const savedPlansByKeyAtom = atom(
  (get) => new Map(get(savedPlansAtom).map((plan) => [toPlanKey(plan), plan])),
);
export const archiveGroupsAtom = atom((get) => groupByDate(get(savedPlansAtom), get(openDateAtom)));

const storePlanAtom = atom(null, (get, set, plan: SavedPlan) => {
  const plans = readSavedPlans(get(savedPlansAtom));
  const key = toPlanKey(plan);
  const copy = plans.find((other) => toPlanKey(other) === key);
  if (copy) {
    set(toastAtom, {
      key: findCopyDifference(copy, plan) ? 'archive.alreadySavedOther' : 'archive.alreadySaved',
    });
  } else if (plans.length >= MAX_SAVED_PLANS) {
    set(toastAtom, { key: 'archive.full', values: { limit: MAX_SAVED_PLANS } });
  } else if (writeOrReport(set, () => getSavedPlanFile(plan.id).save(plan))) {
    plans.push(plan);
    set(toastAtom, { key: 'archive.saved' });
  }
  set(savedPlansAtom, plans);
});

export const savePlanAtom = atom(null, (_get, set, plan: Plan) =>
  set(storePlanAtom, { ...plan, id: randomUUID(), savedAt: new Date().toISOString() }),
);

const rewritePlanAtom = atom(null, (_get, set, plan: SavedPlan) => {
  if (!writeOrReport(set, () => getSavedPlanFile(plan.id).save(plan))) return false;
  set(savedPlansAtom, (plans) => plans.map((other) => (other.id === plan.id ? plan : other)));
  return true;
});

export const replaceCopyAtom = atom(null, (_get, set, copy: SavedPlan, plan: Plan) => {
  if (!set(rewritePlanAtom, { ...plan, id: copy.id, savedAt: new Date().toISOString() })) return;
  set(toastAtom, { key: 'archive.replaced', onUndo: () => set(rewritePlanAtom, copy) });
});

/** Returns whether the plan is gone. */
export const deletePlanAtom = atom(null, (_get, set, plan: SavedPlan) => {
  if (!writeOrReport(set, () => getSavedPlanFile(plan.id).delete())) return false;
  set(savedPlansAtom, (plans) => plans.filter(({ id }) => id !== plan.id));
  set(toastAtom, { key: 'archive.deleted', onUndo: () => set(storePlanAtom, plan) });
  return true;
});
