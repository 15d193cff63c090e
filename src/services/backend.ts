import {
  type Chain,
  type Cinema,
  cinemasReplySchema,
  type ShowingsReply,
  showingsReplySchema,
} from '@cinema/showtimes';
import { Platform } from 'react-native';
import type { z } from 'zod';

// Empty means the address that served the web app.
const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
const TIMEOUT_MS = 10_000;

if (!API_URL && Platform.OS !== 'web') {
  throw new Error('A phone build needs the backend’s address in EXPO_PUBLIC_API_URL. See docs/phone.md.');
}

/** `unreachable`: no answer from the backend. `refused`: none from the chain. `unreadable`: nothing usable. */
export type Failure = 'unreachable' | 'refused' | 'unreadable';

type Fetched<T> = { failure: Failure } | { failure: null; value: T };
type DayReply = Pick<ShowingsReply, 'fetchedAt' | 'showings'> & { status: 'ok' | 'partial' };

async function request<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    const response = await fetch(API_URL + path, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return schema.parse(await response.json());
  } catch {
    return null;
  }
}

function findFailure(status: ShowingsReply['status'], records: unknown[]): Failure | null {
  if (status === 'failed') return 'refused';
  return status === 'partial' && records.length === 0 ? 'unreadable' : null;
}

export async function fetchCinemas(chain: Chain): Promise<Fetched<Cinema[]>> {
  const reply = await request(`/chains/${chain}/cinemas`, cinemasReplySchema);
  if (!reply) return { failure: 'unreachable' };
  const failure = findFailure(reply.status, reply.cinemas);
  return failure ? { failure } : { failure, value: reply.cinemas };
}

export async function fetchShowings(cinema: Cinema, date: string): Promise<Fetched<DayReply>> {
  const query = new URLSearchParams({ cinemaId: cinema.id, date });
  const reply = await request(`/chains/${cinema.chain}/showings?${query}`, showingsReplySchema);
  if (!reply) return { failure: 'unreachable' };
  const { status, fetchedAt, showings } = reply;
  const failure = findFailure(status, showings);
  return failure
    ? { failure }
    : { failure, value: { status: status === 'ok' ? 'ok' : 'partial', fetchedAt, showings } };
}
