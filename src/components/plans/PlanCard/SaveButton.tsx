import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { savedPlanKeysAtom, savePlanAtom } from '@/atoms/archive';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { toPlanKey } from '@/utils/plans';

import { GlyphButton } from '../../buttons/GlyphButton';

type SaveButtonProps = { plan: Plan };

export function SaveButton({ plan }: SaveButtonProps): ReactElement {
  const { t } = useWording();
  const isSaved = useAtomValue(savedPlanKeysAtom).has(toPlanKey(plan));
  const savePlan = useSetAtom(savePlanAtom);

  return (
    <GlyphButton
      glyph={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'plan.savedInArchive' : 'plan.saveToArchive')}
      tone="accent"
      className="absolute right-0.5 top-0.5"
      onPress={() => savePlan(plan)}
    />
  );
}
