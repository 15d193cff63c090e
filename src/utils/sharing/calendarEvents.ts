import { parseSeoulTime } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';

export type FilmEvent = {
  id: string;
  title: string;
  location: string;
  notes: string;
  start: Date;
  end: Date;
};

export type CalendarResult = {
  /** `leftovers`: adding failed, and so did taking back the events in `eventIds`. */
  outcome: 'added' | 'downloaded' | 'denied' | 'noCalendar' | 'failed' | 'leftovers';
  eventIds: string[];
};

export function createFilmEvents({ cinema, showings }: Plan, wording: Wording): FilmEvent[] {
  return showings.map((showing) => ({
    id: showing.id,
    title: wording.title(showing),
    location: wording.cinema(cinema),
    notes: `${wording.hall(showing)}\n${wording.t('plan.notATicket', { chain: wording.chain(cinema.chain) })}`,
    start: parseSeoulTime(showing.start).toJSDate(),
    end: parseSeoulTime(showing.end).toJSDate(),
  }));
}
