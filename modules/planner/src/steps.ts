import { assertApart, findMealEnd } from './meals';
import { findFirstFrom, type Slot } from './slots';
import type { Meal } from './types';

/** A showing, and the steps that can follow it with the break and every meal kept. */
export type Step = Slot & {
  /** Every ordinary step from this index on can follow. */
  followFrom: number;

  /** So can these, which start too soon to eat first but leave time to eat afterwards. */
  beforeMeal: readonly number[] | null;
};

export type Steps = {
  /**
   * First the ordinary steps, by start, which take a meal as eaten if it can be over when they start. Then a
   * second step for each showing with time to eat on both sides, for the plans that have not eaten before it.
   */
  steps: Step[];

  /** The slots of the ordinary steps. */
  slots: readonly Slot[];
};

function makeStep(slot: Slot, followFrom: number, beforeMeal: Step['beforeMeal']): Step {
  const { showing, film, start, end } = slot;
  return { showing, film, start, end, followFrom, beforeMeal };
}

/** Links anew the steps that end inside the meal's window with the meal still to eat. */
function makeTimeFor(meal: Meal, steps: Step[], slots: readonly Slot[]): void {
  const firstFed = findFirstFrom(slots, findMealEnd(meal, meal.from));

  // From a slot's index to that of its step with the meal still to eat. Later slots are linked first.
  const hungrySteps = new Map<number, number>();
  for (let i = findFirstFrom(slots, meal.to) - 1; i >= 0; i--) {
    const slot = slots[i]!;
    if (slot.end <= meal.from) continue;
    const mealEnd = findMealEnd(meal, slot.end);
    if (mealEnd === Infinity) continue;

    const beforeMeal = [];
    let { followFrom } = steps[i]!;
    for (const fed = findFirstFrom(slots, mealEnd); followFrom < fed; followFrom++) {
      const hungry = hungrySteps.get(followFrom);
      if (hungry !== undefined) beforeMeal.push(hungry);
    }

    const index = i < firstFed ? i : steps.length;
    steps[index] = makeStep(slot, followFrom, beforeMeal.length > 0 ? beforeMeal : null);
    hungrySteps.set(i, index);
  }
}

/** Settles the break and the meals, so that the rest of the search need not know of them. */
export function linkSteps(allowed: readonly Slot[], breakMin: number, meals: readonly Meal[]): Steps {
  assertApart(meals);
  let slots = allowed;
  for (const meal of meals) {
    const earliestEnd = findMealEnd(meal, meal.from);
    slots = slots.filter(({ start, end }) => start >= earliestEnd || findMealEnd(meal, end) < Infinity);
  }
  const steps = slots.map((slot) => makeStep(slot, findFirstFrom(slots, slot.end + breakMin), null));
  for (const meal of meals) makeTimeFor(meal, steps, slots);
  return { steps, slots };
}
