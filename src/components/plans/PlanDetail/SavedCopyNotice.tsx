import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { replaceCopyAtom, savedPlansByKeyAtom } from '@/atoms/archive/savedPlans';
import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { findCopyDifference } from '@/utils/archive/differences';
import { toPlanKey } from '@/utils/plans/planKey';
import { formatSpan, toSpan } from '@/utils/plans/spans';
import { joinFacts } from '@/utils/wording';

import { PillButton } from '../../buttons/PillButton';
import { Notice } from '../../feedback/Notice';

type SavedCopyNoticeProps = { plan: Plan };

export function SavedCopyNotice({ plan }: SavedCopyNoticeProps): ReactElement | null {
  const { t, title, hall, seats } = useWording();
  const copy = useAtomValue(savedPlansByKeyAtom).get(toPlanKey(plan));
  const replaceCopy = useSetAtom(replaceCopyAtom);

  const difference = copy && findCopyDifference(copy, plan);
  if (!difference) return null;

  const lines = [
    t('archive.copyDiffers'),
    ...difference.showings.map((showing) =>
      joinFacts(`${formatSpan(toSpan(showing))} ${title(showing)}`, hall(showing), seats(showing)),
    ),
    ...(difference.hasOtherMeals ? [t('archive.otherMeals')] : []),
  ];

  return (
    <Notice message={lines.join('\n')}>
      <PillButton label={t('archive.replace')} onPress={() => replaceCopy(copy, plan)} />
    </Notice>
  );
}
