import { z } from 'zod';

import { defineJsonFile } from './files/jsonFile';

const calendarEntrySchema = z.object({ planKey: z.string(), eventIds: z.array(z.string()) });

/** Apart from the archive, since a plan can be in the calendar without being saved. */
export const calendarEntriesFile = defineJsonFile(
  'calendar-events',
  'calendar',
  z.array(calendarEntrySchema),
);
