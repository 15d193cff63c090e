import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { createPlanCheckAtom, type LoadedCheck } from '@/atoms/archive/checking';
import type { SavedPlan } from '@/lib/models';

/** Null once the plan's date has passed. */
export function usePlanCheck(plan: SavedPlan): LoadedCheck | null {
  return useAtomValue(useMemo(() => createPlanCheckAtom(plan), [plan]));
}
