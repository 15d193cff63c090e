import type { Meal } from '@cinema/planner';

import { MEAL_CHOICES } from '@/lib/limits';
import type { MealKind, PlannerState } from '@/lib/models';
import { MEAL_KINDS, MEAL_WINDOWS } from '@/lib/timePresets';

import { createChange, createRemovable, type Limit, type Rule } from './rule';

export type NamedMeal = Meal & { kind: MealKind };

/** On the day itself a window opens no earlier than now, and a meal that no longer fits in it is left out. */
export function listMeals(state: PlannerState, notBefore: number | null): NamedMeal[] {
  return MEAL_KINDS.filter((kind) => state[kind])
    .map((kind) => {
      const { start, end } = MEAL_WINDOWS[kind];
      return { kind, from: Math.max(start, notBefore ?? 0), to: end, minutes: state.mealMin };
    })
    .filter(({ from, to, minutes }) => to - from >= minutes);
}

function createMealLimit({ kind }: NamedMeal): Limit {
  return createRemovable(
    ({ t }) => t(`plan.meals.${kind}`),
    createChange(({ t }) => t(`rules.meals.skip.${kind}`), { [kind]: false }),
  );
}

export const meals: Rule = {
  addToQuery: (tuning, { notBefore }) => ({ meals: listMeals(tuning, notBefore) }),
  listLimits(tuning, { notBefore }) {
    const limits = listMeals(tuning, notBefore).map(createMealLimit);
    if (limits.length === 0) return [];
    const shorter = MEAL_CHOICES.filter((minutes) => minutes < tuning.mealMin)
      .reverse()
      .map((minutes) => createChange(({ t }) => t('rules.meals.shorten', { minutes }), { mealMin: minutes }));
    return [
      { label: ({ t }) => t('rules.meals.length', { minutes: tuning.mealMin }), ladder: shorter },
      ...limits,
    ];
  },
};
