import { DAY_PASS_CHAIN } from '@cinema/showtimes';
import { useAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { plannerStateAtom } from '@/atoms/planning/plannerState';
import { useWording } from '@/hooks/useWording';
import { MAX_FILMS_CHOICES, SEATS_CHOICES } from '@/lib/limits';
import type { RuleName } from '@/utils/tuning/rules';
import { offersDayPass } from '@/utils/tuning/rules/showingRules';

import { Group } from '../forms/Group';
import { SwitchRow } from '../forms/SwitchRow';
import { FinishByGroup } from './FinishByGroup';
import { MealsGroup } from './MealsGroup';
import { StepperRow } from './StepperRow';

/** Any rule that Home, the toolbar or the Films sheet does not set needs a control here, or this does not compile. */
type DetailRule = Exclude<RuleName, HomeRule | ToolbarRule | FilmsRule>;
type HomeRule = 'timeRange' | 'breakMin' | 'excludeSoldOut';
type ToolbarRule = 'sort' | 'countFilter' | 'showAllOfCount';
type FilmsRule = 'marks' | 'versions' | 'pins' | 'onlyMustSees';

export function DetailsForm(): ReactElement {
  const { t, chain } = useWording();
  const [state, updateState] = useAtom(plannerStateAtom);

  const controls: Record<DetailRule, ReactNode> = {
    finishBy: <FinishByGroup finishBy={state.finishBy} onChange={(finishBy) => updateState({ finishBy })} />,
    meals: <MealsGroup />,
    minSeats: (
      <StepperRow
        name="seats"
        value={state.minSeats}
        choices={SEATS_CHOICES}
        text={state.minSeats > 0 ? String(state.minSeats) : t('details.any')}
        onChange={(minSeats) => updateState({ minSeats })}
      />
    ),
    skipSpecialHalls: (
      <SwitchRow
        label={t('details.skipSpecialHalls')}
        note={t('details.specialHalls')}
        isOn={state.skipSpecialHalls}
        onChange={(skipSpecialHalls) => updateState({ skipSpecialHalls })}
      />
    ),
    maxFilms: (
      <StepperRow
        name="maxFilms"
        value={state.maxFilms}
        choices={MAX_FILMS_CHOICES}
        text={String(state.maxFilms)}
        onChange={(maxFilms) => updateState({ maxFilms })}
      />
    ),
    dayPassOnly: offersDayPass(state) && (
      <Group note={t('details.dayPassNote', { chain: chain(DAY_PASS_CHAIN) })}>
        <SwitchRow
          label={t('details.dayPassOnly')}
          isOn={state.dayPassOnly}
          onChange={(dayPassOnly) => updateState({ dayPassOnly })}
        />
      </Group>
    ),
  };

  return (
    <>
      {controls.finishBy}
      {controls.meals}
      <Group>
        {controls.minSeats}
        {controls.skipSpecialHalls}
        {controls.maxFilms}
      </Group>
      {controls.dayPassOnly}
    </>
  );
}
