import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { createPlanCheckAtom } from '@/atoms/archive/checking';
import type { SavedPlan } from '@/lib/models';
import type { PlanCheck } from '@/utils/plans/checkSavedPlan';

/** Null once the plan's date has passed. */
export function usePlanCheck(plan: SavedPlan): PlanCheck | null {
  return useAtomValue(useMemo(() => createPlanCheckAtom(plan), [plan]));
}
