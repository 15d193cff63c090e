// The rules by which the 1.0.1 app reads a reply. Phones update late, so never loosen them.

import { z } from 'zod';

const textSchema = z.string().min(1);
const seatsSchema = z.int().nonnegative().nullable();

const stampSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

const chainSchema = z.enum(['A', 'B', 'C']);
const dateSchema = z.iso.date();
const instantSchema = z.iso.datetime();

const cinemaSchema = z.object({
  id: z.string().regex(/^[ABC]:[\w-]{1,32}$/),
  chain: chainSchema,
  branchCode: textSchema,
  name: textSchema,
  nameEn: textSchema.optional(),
  region: z.string(),
  cachedAt: instantSchema,
});

const showingSchema = z
  .object({
    id: textSchema,
    cinemaId: textSchema,
    date: dateSchema,
    filmId: textSchema,
    filmTitle: textSchema,
    filmTitleEn: textSchema.optional(),
    format: z.string(),
    screen: z.string(),
    start: stampSchema,
    end: stampSchema,
    runtimeMin: z.int().nonnegative(),
    seatsLeft: seatsSchema,
    seatsTotal: seatsSchema,
    soldOut: z.boolean(),
    dayPassEligible: z.boolean().nullable(),
  })
  .refine(({ start, end }) => start < end, 'A showing must end after it starts.');

const replySchema = z.object({
  status: z.enum(['ok', 'partial', 'failed']),
  fetchedAt: instantSchema,
  message: z.string().optional(),
});

export const cinemasReplySchema = replySchema.extend({ cinemas: z.array(cinemaSchema) });
export const showingsReplySchema = replySchema.extend({
  showings: z.array(showingSchema).max(2000),
});
