import { z } from 'zod';

import { favouriteCinemaSchema, filmFilterSchema } from '@/lib/models';

import { defineJsonFile } from './jsonFile';

const calendarEntrySchema = z.object({ planKey: z.string(), eventIds: z.array(z.string()) });

/** In display order. */
export const favouritesFile = defineJsonFile('favourites', 'favourites', z.array(favouriteCinemaSchema));
export const filmMarksFile = defineJsonFile('film-marks', 'filmMarks', z.array(filmFilterSchema));

/** Apart from the archive, since a plan can be in the calendar without being saved. */
export const calendarEntriesFile = defineJsonFile(
  'calendar-events',
  'calendar',
  z.array(calendarEntrySchema),
);
