import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { MEAL_CHOICES } from '@/lib/limits';
import { MEAL_KINDS, MEAL_WINDOWS } from '@/lib/timePresets';
import { formatSpan } from '@/utils/plans/spans';

import { Group } from '../forms/Group';
import { SwitchRow } from '../forms/SwitchRow';
import { StepperRow } from './StepperRow';

export function MealsGroup(): ReactElement {
  const { t } = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);

  return (
    <Group>
      {MEAL_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`plan.meals.${kind}`)}
          note={formatSpan(MEAL_WINDOWS[kind])}
          isOn={state[kind]}
          onChange={(isOn) => updateState({ [kind]: isOn })}
        />
      ))}
      <StepperRow
        name="mealLength"
        value={state.mealMin}
        choices={MEAL_CHOICES}
        text={t('common.minutes', { minutes: state.mealMin })}
        onChange={(mealMin) => updateState({ mealMin })}
      />
    </Group>
  );
}
