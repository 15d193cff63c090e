import type { Showing } from '@cinema/showtimes';

import type { MealKind, Plan } from '@/lib/models';
import { getFilmColor } from '@/lib/theme';

import { type Span, toSpan } from './spans';

/** One film of a plan, ready to draw. `gapAfter` is null for the last. */
export type Stop = Span & {
  showing: Showing;
  color: string;
  gapAfter: number | null;
  mealsAfter: MealKind[];
};

export function listStops({ showings, colorIndexes, meals }: Plan): Stop[] {
  const spans = showings.map(toSpan);
  return spans.map(({ start, end }, index) => {
    const next = spans[index + 1];
    const color = getFilmColor(colorIndexes[index] ?? index);
    const mealsAfter = meals.filter(({ gap }) => gap === index + 1).map(({ kind }) => kind);
    return {
      start,
      end,
      showing: showings[index]!,
      color,
      gapAfter: next ? next.start - end : null,
      mealsAfter,
    };
  });
}
