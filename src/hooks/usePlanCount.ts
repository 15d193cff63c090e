import { useAtomValue } from 'jotai';

import { searchDayAtom } from '@/atoms/planning/searchDay';
import type { Tuning } from '@/lib/models';
import { searchPlans } from '@/utils/tuning/query';

import { useWording } from './useWording';

/** How many plans a tuning gives, in words. Null without the day's snapshot. */
export function usePlanCount(tuning: Tuning): string | null {
  const { t } = useWording();
  const day = useAtomValue(searchDayAtom);
  if (!day) return null;

  const { capped, combinations } = searchPlans(tuning, day);
  return t(capped ? 'results.manyPlans' : 'results.plans', { count: combinations.length });
}
