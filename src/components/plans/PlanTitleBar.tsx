import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { joinFacts } from '@/utils/wording';

import { TitleBar } from '../layout/TitleBar';

type PlanTitleBarProps = { plan: Plan; onBack: () => void };

export function PlanTitleBar({ plan, onBack }: PlanTitleBarProps): ReactElement {
  const wording = useWording();

  return (
    <TitleBar
      title={wording.date(plan.date, 'long')}
      subtitle={joinFacts(wording.cinema(plan.cinema), wording.summary(plan))}
      onBack={onBack}
    />
  );
}
