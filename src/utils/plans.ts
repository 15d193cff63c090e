import type { Combination } from '@cinema/planner';
import { type Cinema, formatMinutes, type Showing, toMinutes } from '@cinema/showtimes';

import type { FetchSnapshot, Plan } from '@/lib/models';
import { getFilmColor } from '@/lib/theme';

/** Minutes on a business date's scale. */
export type Span = { start: number; end: number };

/** One film of a plan, ready to draw. `gapAfter` is null for the last. */
export type Stop = Span & { showing: Showing; color: string; gapAfter: number | null };

export type PlanMaker = (combination: Combination) => Plan;

export function createPlanMaker(cinema: Cinema, { date, showings, filmOrder }: FetchSnapshot): PlanMaker {
  const showingsById = new Map(showings.map((showing) => [showing.id, showing]));
  return ({ showingIds, totalWaitMin }) => {
    const chosen = showingIds.map((id) => showingsById.get(id)!);
    const colorIndexes = chosen.map(({ filmId }) => filmOrder.indexOf(filmId));
    return { cinema, date, showings: chosen, colorIndexes, totalWaitMin };
  };
}

export function joinShowingIds(showingIds: readonly string[]): string {
  return showingIds.join('|');
}

/** Equal for the same showings, also after a refetch. */
export function toPlanKey({ showings }: Plan): string {
  return joinShowingIds(showings.map(({ id }) => id));
}

export function toSpan({ date, start, end }: Showing): Span {
  return { start: toMinutes(date, start), end: toMinutes(date, end) };
}

export function toPlanSpan({ showings }: Plan): Span {
  return { start: toSpan(showings[0]!).start, end: toSpan(showings[showings.length - 1]!).end };
}

export function listStops({ showings, colorIndexes }: Plan): Stop[] {
  const spans = showings.map(toSpan);
  return spans.map(({ start, end }, index) => {
    const next = spans[index + 1];
    const color = getFilmColor(colorIndexes[index] ?? index);
    return { start, end, showing: showings[index]!, color, gapAfter: next ? next.start - end : null };
  });
}

/** Colours are given per cinema and day. Side by side, each title needs the same one, and one of its own. */
export function matchColors<T extends Plan>(plans: readonly T[]): T[] {
  const colorsByTitle = new Map<string, number>();
  function pickColor(title: string, wanted = 0): number {
    const taken = [...colorsByTitle.values()];
    let color = wanted;
    for (let next = 0; taken.includes(color); next++) color = next;
    if (!colorsByTitle.has(title)) colorsByTitle.set(title, color);
    return colorsByTitle.get(title)!;
  }
  return plans.map((plan) => ({
    ...plan,
    colorIndexes: plan.showings.map(({ filmTitle }, index) =>
      pickColor(filmTitle.replace(/\s/g, ''), plan.colorIndexes[index]),
    ),
  }));
}

export function formatSpan({ start, end }: Span, dash = '–'): string {
  return `${formatMinutes(start)}${dash}${formatMinutes(end)}`;
}
