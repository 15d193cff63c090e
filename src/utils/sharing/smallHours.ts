import { DAY_MINUTES, parseSeoulTime, type Showing } from '@cinema/showtimes';

import { toSpan } from '../plans/spans';
import type { Wording } from '../wording';

/** A showing's times past 24:00 by an ordinary clock, for a friend who cannot read 25:15. Null if it has none. */
export function describeSmallHours(showing: Showing, { t, date }: Wording): string | null {
  const { start, end } = toSpan(showing);
  if (end < DAY_MINUTES) return null;

  function formatClock(stamp: string): string {
    const time = parseSeoulTime(stamp);
    return `${time.hour || t('dates.midnightHour')}:${time.toFormat('mm')}`;
  }
  return t(start < DAY_MINUTES ? 'sharing.endsInSmallHours' : 'sharing.smallHours', {
    weekday: date(showing.end, 'weekday'),
    start: formatClock(showing.start),
    end: formatClock(showing.end),
  });
}
