import { dateSchema, instantSchema, showingSchema } from '@cinema/showtimes';
import { z } from 'zod';

export const fetchSnapshotSchema = z.object({
  cinemaId: z.string(),
  date: dateSchema,
  fetchedAt: instantSchema,
  status: z.enum(['ok', 'partial']),
  showings: z.array(showingSchema),

  // A film's place here picks its colour, and holds across refetches.
  filmOrder: z.array(z.string()),
});

export type FetchSnapshot = z.infer<typeof fetchSnapshotSchema>;
