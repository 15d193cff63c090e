import { getSeoulDate } from '@cinema/showtimes';
import createCalendarFile from 'ical-generator';

import type { CalendarResult, FilmEvent } from '@/utils/sharing/calendarEvents';

import { download } from './download.web';

export async function addToCalendar(events: FilmEvent[]): Promise<CalendarResult> {
  const file = createCalendarFile({
    prodId: { company: 'cinema-schedule-planner', product: 'planner' },
    events: events.map(({ id, title, location, notes, start, end }) => ({
      // The same id on every download lets a calendar app update an event instead of repeating it.
      id: `${encodeURIComponent(id)}@cinema-schedule-planner`,
      summary: title,
      location,
      description: notes,
      start,
      end,
    })),
  });
  const date = getSeoulDate(events[0]!.start.getTime());
  download(`data:text/calendar;charset=utf-8,${encodeURIComponent(file.toString())}`, `films-${date}.ics`);
  return { outcome: 'downloaded', eventIds: file.events().map((event) => event.id()) };
}
