import { parseSeoulTime } from '@cinema/showtimes';

import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';

export type FilmEvent = {
  showingId: string;
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
};

export type CalendarResult = {
  /** `unlisted`: the phone would not list its calendars. `leftovers`: adding failed, and so did taking back. */
  outcome: 'added' | 'downloaded' | 'denied' | 'unlisted' | 'noCalendar' | 'failed' | 'leftovers';

  /** The events that the attempt left in the calendar. */
  added: { showingId: string; eventId: string }[];
  calendarName?: string;
};

/** Adds all of the events or none. `fileName` is for browsers, which download them. */
export type AddToCalendar = (events: FilmEvent[], fileName: string) => Promise<CalendarResult>;

export function createFilmEvents({ cinema, showings }: Plan, wording: Wording): FilmEvent[] {
  return showings.map((showing) => ({
    showingId: showing.id,
    title: wording.title(showing),
    location: wording.cinema(cinema),
    notes: `${wording.hall(showing)}\n${wording.t('plan.notATicket', { chain: wording.chain(cinema.chain) })}`,
    startDate: parseSeoulTime(showing.start).toJSDate(),
    endDate: parseSeoulTime(showing.end).toJSDate(),
  }));
}
