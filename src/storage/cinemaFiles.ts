import { type Chain, type Cinema, cinemaSchema } from '@cinema/showtimes';
import * as z from 'zod/mini';

import { favouriteCinemaSchema } from '@/lib/models';

import { joinBy } from './files/fileFormat';
import { defineJsonFile, type JsonFile } from './files/jsonFile';

/** In display order. */
export const favouritesFile = defineJsonFile('favourites', {
  topic: 'favourites',
  schema: z.array(favouriteCinemaSchema),
  join: joinBy(({ cinema }) => cinema.id),
});

export function getCinemaListFile(chain: Chain): JsonFile<Cinema[]> {
  return defineJsonFile(`cinemas.${chain}`, { topic: 'cache', schema: z.array(cinemaSchema) });
}
