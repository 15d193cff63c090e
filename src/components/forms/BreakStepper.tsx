import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { BREAK_CHOICES } from '@/lib/limits';

import { Stepper } from './Stepper';

/** `isLabelled` is for where no row says what the minutes are. */
type BreakStepperProps = { isLabelled?: boolean };

export function BreakStepper({ isLabelled }: BreakStepperProps): ReactElement {
  const { t } = useWording();
  const [{ breakMin }, updateState] = useAtom(plannerStateAtom);

  return (
    <Stepper
      value={breakMin}
      choices={BREAK_CHOICES}
      text={t(isLabelled ? 'home.breakOf' : 'common.minutes', { minutes: breakMin })}
      labels={{ group: t('home.break'), less: t('home.shorterBreak'), more: t('home.longerBreak') }}
      onChange={(minutes) => updateState({ breakMin: minutes })}
    />
  );
}
