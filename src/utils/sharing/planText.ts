import type { Plan } from '@/lib/models';

import { formatSpan, toSpan } from '../plans/spans';
import { joinFacts, type Wording } from '../wording';

/** A header, then `HH:mm–HH:mm Title (Format)` for each film. */
export function createPlanText(plan: Plan, wording: Wording): string {
  const header = joinFacts(wording.date(plan.date, 'full'), wording.cinema(plan.cinema));
  const lines = plan.showings.map((showing) => {
    const format = wording
      .format(showing)
      .replace(/[()[\]（）]/g, ' ')
      .trim();
    return `${formatSpan(toSpan(showing))} ${wording.title(showing)}${format && ` (${format})`}`;
  });
  return [header, ...lines].map((line) => line.replace(/[\s\u0085]+/g, ' ')).join('\n');
}
