import { SEOUL_ZONE_NAME } from '@cinema/showtimes';
import {
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';

import type { CalendarResult, FilmEvent } from '@/utils/sharing/calendarEvents';

/** Only iOS has a default calendar, and even there it can be missing; both cases throw. */
function getDefaultCalendarId(): string | null {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    return null;
  }
}

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  const writable = (await getCalendars(EntityTypes.EVENT)).filter((calendar) => calendar.allowsModifications);
  const defaultId = getDefaultCalendarId();
  return writable.find(({ id, isPrimary }) => id === defaultId || isPrimary) ?? writable[0];
}

async function takeBack(events: ExpoCalendarEvent[]): Promise<CalendarResult> {
  const deletions = await Promise.allSettled(events.map((event) => event.delete()));
  const eventIds = events.filter((_, index) => deletions[index]!.status === 'rejected').map(({ id }) => id);
  return { outcome: eventIds.length > 0 ? 'leftovers' : 'failed', eventIds };
}

/** Adds all of the events or none. */
export async function addToCalendar(events: FilmEvent[]): Promise<CalendarResult> {
  const created: ExpoCalendarEvent[] = [];
  try {
    // Full access, since write-only access could not take back a half-made batch.
    if (!(await requestCalendarPermissions(false)).granted) return { outcome: 'denied', eventIds: [] };
    const calendar = await findWritableCalendar();
    if (!calendar) return { outcome: 'noCalendar', eventIds: [] };

    for (const { title, location, notes, start, end } of events) {
      const zones = { timeZone: SEOUL_ZONE_NAME, endTimeZone: SEOUL_ZONE_NAME };
      created.push(
        await calendar.createEvent({ title, location, notes, startDate: start, endDate: end, ...zones }),
      );
    }
    return { outcome: 'added', eventIds: created.map(({ id }) => id) };
  } catch {
    return takeBack(created);
  }
}
