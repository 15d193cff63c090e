import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { joinFacts } from '@/utils/wording';

import { TitleBar } from '../layout/TitleBar';

type PlanTitleBarProps = { plan: Plan; note: string; onBack: () => void };

export function PlanTitleBar({ plan, note, onBack }: PlanTitleBarProps): ReactElement {
  const wording = useWording();

  return (
    <TitleBar
      title={wording.date(plan.date, 'long')}
      subtitle={joinFacts(wording.cinema(plan.cinema), note)}
      onBack={onBack}
    />
  );
}
