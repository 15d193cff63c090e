import type { FetchSnapshot, Plan } from '@/lib/models';

import { checkShowings, type ShowingCheck } from './checkShowings';
import type { PlanMaker } from './planMaker';

/** An unsaved plan as it stands now, and what has become of each showing since it was chosen. */
export type OpenPlan = { plan: Plan; checks: ShowingCheck[] };

export function followPlan(
  chosen: Plan,
  snapshot: FetchSnapshot,
  makePlan: PlanMaker,
  now: number,
): OpenPlan {
  const checks = checkShowings(chosen, snapshot, now);
  return { plan: makePlan({ showings: checks.map(({ latest }) => latest) }), checks };
}
