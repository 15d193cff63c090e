import { useAtomValue, useSetAtom } from 'jotai';

import { savedPlansByKeyAtom, savePlanAtom } from '@/atoms/archive/savedPlans';
import type { Plan } from '@/lib/models';
import { toPlanKey } from '@/utils/plans/planKey';

import { useWording } from './useWording';

type SaveAction = {
  isSaved: boolean;
  glyph: 'bookmark' | 'bookmark-outline';
  label: string;
  save: () => void;
};

export function useSaveAction(plan: Plan): SaveAction {
  const { t } = useWording();
  const isSaved = useAtomValue(savedPlansByKeyAtom).has(toPlanKey(plan));
  const savePlan = useSetAtom(savePlanAtom);

  return {
    isSaved,
    glyph: isSaved ? 'bookmark' : 'bookmark-outline',
    label: t(isSaved ? 'plan.savedInArchive' : 'plan.saveToArchive'),
    save: () => savePlan(plan),
  };
}
