import { SEOUL_ZONE_NAME } from '@cinema/showtimes';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { FilmEvent } from '@/utils/sharing/calendarEvents';

/**
 * Whether the system's event form opened; Android never tells whether the event was saved.
 * The newer API opens the form only from a calendar, and this is for phones that list none.
 */
export function openEventForm({ title, location, notes, startDate, endDate }: FilmEvent): Promise<boolean> {
  return createEventInCalendarAsync({
    title,
    location,
    notes,
    startDate,
    endDate,
    timeZone: SEOUL_ZONE_NAME,
  }).then(
    () => true,
    () => false,
  );
}
