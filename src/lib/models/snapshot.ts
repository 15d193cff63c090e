import { type Cinema, dateSchema, instantSchema, showingSchema } from '@cinema/showtimes';
import * as z from 'zod/mini';

export const fetchSnapshotSchema = z.object({
  cinemaId: z.string(),
  date: dateSchema,
  fetchedAt: instantSchema,
  status: z.enum(['ok', 'partial']),
  showings: z.array(showingSchema),

  // Showings of an earlier fetch that a partial reply lacked.
  unconfirmedIds: z.array(z.string()),

  // The day is empty because its showings were taken back, not because none were published.
  isWithdrawn: z.boolean(),

  // A film's place here picks its colour, and holds across refetches.
  filmOrder: z.array(z.string()),
});

/** The records that one reply gave. Only a whole one shows that a record it lacks is gone. */
export type Reading<T> = { records: T[]; fetchedAt: string; isWhole: boolean };

export type CinemaDay = { cinema: Cinema; date: string };
export type FetchSnapshot = z.infer<typeof fetchSnapshotSchema>;
