import {
  type Chain,
  type Cinema,
  cinemaSchema,
  MAX_SHOWINGS_PER_DAY,
  MINUTE_MS,
  type ReplyEnvelope,
  replyEnvelopeSchema,
  type Showing,
  showingSchema,
} from '@cinema/showtimes';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { CinemaDay, Reading } from '@/lib/models';

// Empty means the address that served the web app.
const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
const TIMEOUT_MS = 10_000;
const BAD_REQUEST = 400;

// A device whose clock is closer than this to the backend's never asks for a date out of range.
const MAX_CLOCK_ERROR_MS = 12 * 60 * MINUTE_MS;

// Records are checked one by one, so that a bad one costs only itself.
const replySchema = z.extend(replyEnvelopeSchema, {
  cinemas: z.optional(z.array(z.unknown())),
  showings: z.optional(z.array(z.unknown()).check(z.maxLength(MAX_SHOWINGS_PER_DAY))),
});

if (!API_URL && Platform.OS !== 'web') {
  throw new Error('A phone build needs the backend’s address in EXPO_PUBLIC_API_URL. See docs/phone.md.');
}

export type Failure =
  | 'unreachable' // No answer from the backend.
  | 'refused' // None from the chain, for now.
  | 'forbidden' // The chain does not let the backend read it.
  | 'unlisted' // The chain's list lacks the branch.
  | 'wrongClock'
  | 'unreadable';

/** Beside a failure, the reading is the backend's last good copy. It is null when it brings nothing newer. */
export type Fetched<T> = { failure: Failure | null; reading: Reading<T> | null };

function explainFailure({ reason, fetchedAt }: ReplyEnvelope, httpStatus: number): Failure {
  if (httpStatus !== BAD_REQUEST) return reason ?? 'refused';
  return Math.abs(Date.parse(fetchedAt) - Date.now()) > MAX_CLOCK_ERROR_MS ? 'wrongClock' : 'unlisted';
}

async function request(path: string): Promise<{ httpStatus: number; body: unknown } | null> {
  try {
    const response = await fetch(API_URL + path, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { httpStatus: response.status, body: await response.json() };
  } catch {
    return null;
  }
}

async function fetchRecords<T>(
  path: string,
  listName: 'cinemas' | 'showings',
  readRecord: (record: unknown) => T | null,
  knownAt: string | undefined,
): Promise<Fetched<T>> {
  const answer = await request(path);
  if (!answer) return { failure: 'unreachable', reading: null };
  const reply = replySchema.safeParse(answer.body).data;
  const sent = reply?.[listName];
  if (!reply || !sent) return { failure: 'unreadable', reading: null };

  const { status, fetchedAt } = reply;
  const records = sent.map(readRecord).filter((record) => record !== null);
  const reading = { records, fetchedAt, isWhole: status !== 'partial' && records.length === sent.length };
  const newerByMs = knownAt ? Date.parse(fetchedAt) - Date.parse(knownAt) : Infinity;

  if (status === 'failed') {
    const hasNewerCopy = records.length > 0 && newerByMs > 0;
    return { failure: explainFailure(reply, answer.httpStatus), reading: hasNewerCopy ? reading : null };
  }
  if (!reading.isWhole && records.length === 0) return { failure: 'unreadable', reading: null };
  return { failure: null, reading: newerByMs < 0 ? null : reading };
}

/** `knownAt` is when the chain was read for what the app has already. */
export function fetchCinemas(chain: Chain, knownAt?: string): Promise<Fetched<Cinema>> {
  function readCinema(record: unknown): Cinema | null {
    const cinema = cinemaSchema.safeParse(record).data;
    return cinema?.chain === chain ? cinema : null;
  }
  return fetchRecords(`/chains/${chain}/cinemas`, 'cinemas', readCinema, knownAt);
}

export function fetchShowings({ cinema, date }: CinemaDay, knownAt?: string): Promise<Fetched<Showing>> {
  function readShowing(record: unknown): Showing | null {
    const showing = showingSchema.safeParse(record).data;
    return showing?.cinemaId === cinema.id && showing.date === date ? showing : null;
  }
  const query = new URLSearchParams({ cinemaId: cinema.id, date });
  return fetchRecords(`/chains/${cinema.chain}/showings?${query}`, 'showings', readShowing, knownAt);
}
