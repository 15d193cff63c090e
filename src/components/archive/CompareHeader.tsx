import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import type { SavedPlan } from '@/lib/models';
import { describeSeatsTime } from '@/utils/plans/seatsTime';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../text/AppText';

type CompareHeaderProps = { plan: SavedPlan; onOpen: () => void };

export function CompareHeader({ plan, onOpen }: CompareHeaderProps): ReactElement {
  const wording = useWording();

  return (
    <Tappable className="flex-1 rounded-[10px] bg-card p-1.5" onPress={onOpen}>
      <AppText variant="caption" className="font-bold">
        {wording.cinema(plan.cinema)}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {wording.date(plan.date, 'short')}
      </AppText>
      <AppText variant="caption" tone="accent" className="font-semibold">
        {wording.totals(plan).join('\n')}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {describeSeatsTime(plan, wording)}
      </AppText>
    </Tappable>
  );
}
