import { SEOUL_ZONE_NAME } from '@cinema/showtimes';
import {
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';

import type { AddToCalendar, CalendarResult, FilmEvent } from '@/utils/sharing/calendarEvents';
import { joinFacts } from '@/utils/wording';

type Created = { showingId: string; event: ExpoCalendarEvent };

const ZONES = { timeZone: SEOUL_ZONE_NAME, endTimeZone: SEOUL_ZONE_NAME };

/** Only iOS has a default calendar, and even there it can be missing; both cases throw. */
function getDefaultCalendarId(): string | null {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    return null;
  }
}

/** Android also lists calendars whose events nobody would see, and a primary one for each account. */
function chooseCalendar(calendars: ExpoCalendar[]): ExpoCalendar | undefined {
  const defaultId = getDefaultCalendarId();
  const rate = ({ id, isVisible, isSynced, isPrimary }: ExpoCalendar): number =>
    (isVisible ? 4 : 0) + (isSynced ? 2 : 0) + (isPrimary || id === defaultId ? 1 : 0);
  return calendars.filter((calendar) => calendar.allowsModifications).sort((a, b) => rate(b) - rate(a))[0];
}

/** Android can leave out the title and the account, whatever the types say. */
function nameCalendar({ title, source }: ExpoCalendar): string {
  return joinFacts(...new Set([title, source?.name]));
}

function listAdded(created: Created[]): CalendarResult['added'] {
  return created.map(({ showingId, event }) => ({ showingId, eventId: event.id }));
}

async function takeBack(created: Created[]): Promise<CalendarResult> {
  const deletions = await Promise.allSettled(created.map(({ event }) => event.delete()));
  const left = created.filter((_, index) => deletions[index]!.status === 'rejected');
  return { outcome: left.length > 0 ? 'leftovers' : 'failed', added: listAdded(left) };
}

async function createEvents(calendar: ExpoCalendar, events: FilmEvent[]): Promise<CalendarResult> {
  const created: Created[] = [];
  try {
    for (const { showingId, ...details } of events) {
      created.push({ showingId, event: await calendar.createEvent({ ...details, ...ZONES }) });
    }
  } catch {
    return takeBack(created);
  }
  return { outcome: 'added', added: listAdded(created), calendarName: nameCalendar(calendar) };
}

export const addToCalendar: AddToCalendar = async (events) => {
  let calendars;
  try {
    // Full access, since write-only access could not take back a half-made batch.
    if (!(await requestCalendarPermissions(false)).granted) return { outcome: 'denied', added: [] };
    calendars = await getCalendars(EntityTypes.EVENT);
  } catch {
    return { outcome: 'unlisted', added: [] };
  }
  const calendar = chooseCalendar(calendars);
  return calendar ? createEvents(calendar, events) : { outcome: 'noCalendar', added: [] };
};
