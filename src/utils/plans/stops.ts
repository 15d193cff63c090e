import type { Showing } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';
import { getFilmColor } from '@/lib/theme';

import { type Span, toSpan } from './spans';

/** One film of a plan, ready to draw. `gapAfter` is null for the last. */
export type Stop = Span & { showing: Showing; color: string; gapAfter: number | null };

export function listStops({ showings, colorIndexes }: Plan): Stop[] {
  const spans = showings.map(toSpan);
  return spans.map(({ start, end }, index) => {
    const next = spans[index + 1];
    const color = getFilmColor(colorIndexes[index] ?? index);
    return { start, end, showing: showings[index]!, color, gapAfter: next ? next.start - end : null };
  });
}
