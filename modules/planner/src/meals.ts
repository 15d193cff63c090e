import type { Meal } from './types';

type Span = { start: number; end: number };

/** The meal rule: when a meal is over, at the earliest, for someone free from `freeAt`. Too late is never. */
export function findMealEnd({ from, to, minutes }: Meal, freeAt: number): number {
  const end = (freeAt > from ? freeAt : from) + minutes;
  return end <= to ? end : Infinity;
}

/** The search makes time for one meal after another, which is exact only while their windows are apart. */
export function assertApart(meals: readonly Meal[]): void {
  if (meals.some(({ from }, index) => index > 0 && from < meals[index - 1]!.to)) {
    throw new RangeError('Meals must be in order, with their windows apart.');
  }
}

/**
 * The free stretch that holds a meal, clipped to its window; null if the films leave no time for it. `gap`
 * counts the films before it, and a gap between two films is preferred.
 */
export function placeMeal(spans: readonly Span[], meal: Meal): (Span & { gap: number }) | null {
  const stretches = Array.from({ length: spans.length + 1 }, (_, gap) => ({
    gap,
    start: Math.max(meal.from, spans[gap - 1]?.end ?? meal.from),
    end: Math.min(meal.to, spans[gap]?.start ?? meal.to),
  })).filter(({ start, end }) => findMealEnd(meal, start) <= end);
  return stretches.find(({ gap }) => gap > 0 && gap < spans.length) ?? stretches[0] ?? null;
}
