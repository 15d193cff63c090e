import { useAtomValue } from 'jotai';

import { nowAtom } from '@/atoms/clock';
import { planMakerAtom } from '@/atoms/planning/searchDay';
import { snapshotAtom } from '@/atoms/snapshots/currentDay';
import type { Plan } from '@/lib/models';
import { followPlan, type OpenPlan } from '@/utils/plans/followPlan';

/** Keeps a plan of the current day up with the snapshot and the clock. */
export function useOpenPlan(chosen: Plan | null | undefined): OpenPlan | null {
  const snapshot = useAtomValue(snapshotAtom);
  const makePlan = useAtomValue(planMakerAtom);
  const now = useAtomValue(nowAtom);

  return chosen && snapshot && makePlan ? followPlan(chosen, snapshot, makePlan, now) : null;
}
