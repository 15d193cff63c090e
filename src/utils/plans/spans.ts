import { formatMinutes, type Showing, toMinutes } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

/** Minutes on a business date's scale. */
export type Span = { start: number; end: number };

export function toSpan({ date, start, end }: Showing): Span {
  return { start: toMinutes(date, start), end: toMinutes(date, end) };
}

export function toPlanSpan({ showings }: Plan): Span {
  return { start: toSpan(showings[0]!).start, end: toSpan(showings[showings.length - 1]!).end };
}

export function formatSpan({ start, end }: Span, dash = '–'): string {
  return `${formatMinutes(start)}${dash}${formatMinutes(end)}`;
}

export function sortByStart(showings: readonly Showing[]): Showing[] {
  return showings.slice().sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
}
