import { formatMinutes, type Showing } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';
import { toPlanSpan } from './spans';
import { listStops } from './stops';

/** What a screen reader says for a card. */
export function createPlanSentence(plan: Plan, wording: Wording, pins: readonly Showing[] = []): string {
  const { start, end } = toPlanSpan(plan);
  const outline = wording.t('plan.sentence', {
    films: plan.showings.length,
    start: formatMinutes(start),
    end: formatMinutes(end),
    minutes: plan.totalWaitMin,
  });
  const films = listStops(plan).map(({ showing, gapAfter, mealsAfter }) =>
    [
      wording.showing(showing),
      pins.some(({ id }) => id === showing.id) && wording.t('plan.pinned'),
      wording.hall(showing),
      wording.seats(showing),
      gapAfter !== null && mealsAfter.length > 0 && wording.gap(gapAfter, mealsAfter),
    ]
      .filter(Boolean)
      .join(', '),
  );
  return `${outline} ${films.join('; ')}.`;
}
