import { findMealEnd } from './meals';
import { findFirstFrom, type Slot } from './slots';
import type { Meal } from './types';

const NONE: readonly number[] = [];

/** A showing, and the steps that can follow it with the break and every meal kept. */
export type Step = {
  slot: Slot;

  /** Every ordinary step from this index on can follow. */
  followFrom: number;

  /** So can these, which start too soon to eat first but leave time to eat afterwards. */
  beforeMeal: readonly number[];
};

export type Steps = {
  /**
   * First the ordinary steps, by start, which take a meal as eaten if it can be over when they start. Then a
   * second step for each showing that fits inside a meal's window, for plans that have put that meal off.
   */
  steps: Step[];

  /** The slots of the ordinary steps. */
  slots: readonly Slot[];
};

function canEatBefore(meal: Meal, { start }: Slot): boolean {
  return findMealEnd(meal, meal.from) <= start;
}

function canEatAfter(meal: Meal, { end }: Slot): boolean {
  return findMealEnd(meal, end) < Infinity;
}

/** Relinks the steps that run into a meal's window uneaten. Those that end before it leave it to the next. */
function makeRoomFor(meal: Meal, { steps, slots }: Steps, breakMin: number): void {
  const firstFed = findFirstFrom(slots, findMealEnd(meal, meal.from));

  // By slot: its step on which the meal is yet to be eaten. Later slots are linked first.
  const hungrySteps = new Map<number, number>();
  for (let i = findFirstFrom(slots, meal.to) - 1; i >= 0; i--) {
    const slot = slots[i]!;
    if (slot.end <= meal.from || !canEatAfter(meal, slot)) continue;

    const mealEnd = findMealEnd(meal, slot.end);
    const beforeMeal = [];
    let followFrom = findFirstFrom(slots, slot.end + breakMin);
    for (; followFrom < slots.length && slots[followFrom]!.start < mealEnd; followFrom++) {
      const hungry = hungrySteps.get(followFrom);
      if (hungry !== undefined) beforeMeal.push(hungry);
    }

    const index = i < firstFed ? i : steps.length;
    steps[index] = { slot, followFrom, beforeMeal };
    hungrySteps.set(i, index);
  }
}

/** Settles the break and the meals, so that the rest of the search need not know of them. */
export function linkSteps(allowed: readonly Slot[], breakMin: number, meals: readonly Meal[]): Steps {
  let slots = allowed;
  for (const meal of meals)
    slots = slots.filter((slot) => canEatBefore(meal, slot) || canEatAfter(meal, slot));
  const steps = slots.map((slot) => ({
    slot,
    followFrom: findFirstFrom(slots, slot.end + breakMin),
    beforeMeal: NONE,
  }));
  for (const meal of meals) makeRoomFor(meal, { steps, slots }, breakMin);
  return { steps, slots };
}
