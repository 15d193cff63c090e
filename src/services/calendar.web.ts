import createCalendarFile from 'ical-generator';

import type { AddToCalendar } from '@/utils/sharing/calendarEvents';

import { download } from './download.web';

// The same id on every download lets a calendar app update an event instead of repeating it.
function toEventId(showingId: string): string {
  return `${encodeURIComponent(showingId)}@cinema-schedule-planner`;
}

export const addToCalendar: AddToCalendar = async (events, fileName) => {
  const file = createCalendarFile({
    prodId: { company: 'cinema-schedule-planner', product: 'planner' },
    events: events.map(({ showingId, title, location, notes, startDate, endDate }) => ({
      id: toEventId(showingId),
      summary: title,
      location,
      description: notes,
      start: startDate,
      end: endDate,
    })),
  });
  download(`data:text/calendar;charset=utf-8,${encodeURIComponent(file.toString())}`, `${fileName}.ics`);
  return {
    outcome: 'downloaded',
    added: events.map(({ showingId }) => ({ showingId, eventId: toEventId(showingId) })),
  };
};
