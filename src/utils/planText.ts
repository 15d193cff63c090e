import { formatMinutes } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

import { formatSpan, listStops, toPlanSpan, toSpan } from './plans';
import { joinFacts, type Wording } from './wording';

/** A header, then `HH:mm–HH:mm Title (Format)` for each film. */
export function createPlanText(plan: Plan, wording: Wording): string {
  const header = joinFacts(wording.date(plan.date, 'full'), wording.cinema(plan.cinema));
  const lines = plan.showings.map(
    (showing) =>
      `${formatSpan(toSpan(showing))} ${wording.title(showing)} (${wording.format(showing.format)})`,
  );
  return [header, ...lines].map((line) => line.replace(/[\s\u0085]+/g, ' ')).join('\n');
}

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
