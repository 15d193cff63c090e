import * as z from 'zod/mini';

import { CHAINS } from './chains';

export const MAX_SHOWINGS_PER_DAY = 2000;

const textSchema = z.string().check(z.minLength(1));
const seatsSchema = z.nullable(z.int().check(z.nonnegative()));

/** Seoul wall-clock time on the real calendar day, such as `2027-01-10T01:10`. */
const stampSchema = z.iso.datetime({ local: true, precision: -1 }).check(z.length(16));

export const chainSchema = z.enum(CHAINS);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();

export const cinemaSchema = z.object({
  id: z.string().check(z.regex(/^[ABC]:[\w-]{1,32}$/)),
  chain: chainSchema,
  branchCode: textSchema,
  name: textSchema,
  nameEn: z.optional(textSchema),
  region: z.string(),
  cachedAt: instantSchema,
});

export const showingSchema = z
  .object({
    id: textSchema,
    cinemaId: textSchema,
    date: dateSchema,
    filmId: textSchema,
    filmTitle: textSchema,
    filmTitleEn: z.optional(textSchema),
    format: z.string(),

    /** Within a day, showings of one `format` all have the same `formatEn`. */
    formatEn: z.optional(textSchema),
    screen: z.string(),
    screenEn: z.optional(textSchema),

    /** The chain sells the hall or format as special, such as IMAX or Gold Class. */
    specialHall: z.optional(z.boolean()),
    start: stampSchema,
    end: stampSchema,
    runtimeMin: z.int().check(z.nonnegative()),
    seatsLeft: seatsSchema,
    seatsTotal: seatsSchema,
    soldOut: z.boolean(),
    dayPassEligible: z.nullable(z.boolean()),
  })
  .check(z.refine(({ start, end }) => start < end, 'A showing must end after it starts.'));

/** A reply without its records. */
export const replyEnvelopeSchema = z.object({
  status: z.enum(['ok', 'partial', 'failed']),
  fetchedAt: instantSchema,
  message: z.optional(z.string()),

  /** `forbidden`: the chain does not let the backend read it. A newer backend's reasons read as none. */
  reason: z.catch(z.optional(z.literal('forbidden')), undefined),
});

export const cinemasReplySchema = z.extend(replyEnvelopeSchema, { cinemas: z.array(cinemaSchema) });
export const showingsReplySchema = z.extend(replyEnvelopeSchema, {
  showings: z.array(showingSchema).check(z.maxLength(MAX_SHOWINGS_PER_DAY)),
});

export type Cinema = z.infer<typeof cinemaSchema>;
export type Showing = z.infer<typeof showingSchema>;
export type ReplyEnvelope = z.infer<typeof replyEnvelopeSchema>;
export type CinemasReply = z.infer<typeof cinemasReplySchema>;
export type ShowingsReply = z.infer<typeof showingsReplySchema>;
