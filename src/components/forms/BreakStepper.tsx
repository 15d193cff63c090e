import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { BREAK_RANGE } from '@/lib/limits';

import { Stepper } from './Stepper';

export function BreakStepper(): ReactElement {
  const { t } = useWording();
  const [{ breakMin }, updateState] = useAtom(plannerStateAtom);

  return (
    <Stepper
      value={breakMin}
      range={BREAK_RANGE}
      text={t('common.minutes', { minutes: breakMin })}
      labels={{ group: t('home.break'), less: t('home.shorterBreak'), more: t('home.longerBreak') }}
      onChange={(minutes) => updateState({ breakMin: minutes })}
    />
  );
}
