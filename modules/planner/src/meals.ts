import type { Meal } from './types';

type Span = { start: number; end: number };

/**
 * The free stretch that holds a meal, clipped to its window; null if the films leave no time for it. `gap`
 * counts the films before it, and a gap between two films is preferred.
 */
export function placeMeal(spans: readonly Span[], meal: Meal): (Span & { gap: number }) | null {
  const stretches = Array.from({ length: spans.length + 1 }, (_, gap) => ({
    gap,
    start: Math.max(meal.from, spans[gap - 1]?.end ?? meal.from),
    end: Math.min(meal.to, spans[gap]?.start ?? meal.to),
  })).filter(({ start, end }) => end - start >= meal.minutes);
  return stretches.find(({ gap }) => gap > 0 && gap < spans.length) ?? stretches[0] ?? null;
}
