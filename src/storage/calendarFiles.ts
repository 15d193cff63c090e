import * as z from 'zod/mini';

import { joinBy } from './files/fileFormat';
import { defineJsonFile } from './files/jsonFile';

/** `planKey` names the showings that were added together. */
const calendarEntrySchema = z.object({ planKey: z.string(), eventIds: z.array(z.string()) });

/** Apart from the archive, since a plan can be in the calendar without being saved. */
export const calendarEntriesFile = defineJsonFile('calendar-events', {
  topic: 'calendar',
  schema: z.array(calendarEntrySchema),
  join: joinBy(({ eventIds }) => eventIds.join()),
});
