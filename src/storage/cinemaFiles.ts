import { type Chain, type Cinema, cinemaSchema } from '@cinema/showtimes';
import { z } from 'zod';

import { favouriteCinemaSchema } from '@/lib/models';

import { defineJsonFile, type JsonFile } from './files/jsonFile';

/** In display order. */
export const favouritesFile = defineJsonFile('favourites', 'favourites', z.array(favouriteCinemaSchema));

export function getCinemaListFile(chain: Chain): JsonFile<Cinema[]> {
  return defineJsonFile(`cinemas.${chain}`, 'cache', z.array(cinemaSchema));
}
