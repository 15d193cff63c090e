import { formatMinutes } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';
import { toPlanSpan } from './spans';
import { listStops } from './stops';

/** What a screen reader says for a card. */
export function createPlanSentence(plan: Plan, wording: Wording): string {
  const { start, end } = toPlanSpan(plan);
  const outline = wording.t('plan.sentence', {
    films: plan.showings.length,
    start: formatMinutes(start),
    end: formatMinutes(end),
    minutes: plan.totalWaitMin,
  });
  const films = listStops(plan).map(
    ({ showing, start }) =>
      `${formatMinutes(start)} ${wording.title(showing)}, ${wording.hall(showing)}, ${wording.seats(showing)}`,
  );
  return `${outline} ${films.join('; ')}.`;
}
