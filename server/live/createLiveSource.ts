import {
  type Chain,
  CHAIN_NAMES,
  CHAINS,
  type CinemasReply,
  DAY_MINUTES,
  getSeoulDate,
  isSampleCinema,
  MAX_SHOWINGS_PER_DAY,
  MINUTE_MS,
  type ShowingsReply,
} from '@cinema/showtimes';

import { BadRequest, ChainFailure } from '../errors';
import { type Log, logToConsole } from '../log';
import { toShowings } from '../rows/toShowings';
import { type CinemaKey, type Expiring, type Source, toCinemaId } from '../source';
import { type ChainClient, createChainClient } from './chainClient';
import { type ListedCinema, toCinemas } from './cinemaRows';
import { BRANCH_CODE } from './fields';
import { getOrigin } from './origins';
import type { ChainRequest, ListFormat, Reader } from './reader';
import { cgv } from './readers/cgv';
import { lotte } from './readers/lotte';
import { megabox } from './readers/megabox';
import { type Reading, readRows } from './readRows';
import { createReplyCache } from './replyCache';

const READERS: Record<Chain, Reader> = { A: cgv, B: lotte, C: megabox };
const SHOWINGS_LIFE_MS = MINUTE_MS;
const CINEMAS_LIFE_MS = DAY_MINUTES * MINUTE_MS;

// The app gives up after 10 s, and the failure has to reach it first.
const DEADLINE_MS = 9000;

export type LiveOptions = {
  /** The clock, in epoch milliseconds. It also times the cache and a chain's rest. */
  now?: () => number;

  /** For each chain. `Infinity` lifts the limit. */
  requestsPerSecond?: number;

  /** Replaces the chains' origins, ahead of `CHAIN_A_URL` and its like. */
  origins?: Record<Chain, string>;
  deadlineMs?: number;
  log?: Log;
};

type CinemaList = Omit<CinemasReply, 'cinemas'> & { cinemas: ListedCinema[] };
type Outcome = Expiring<Pick<ShowingsReply, 'status' | 'message'>>;

function findFlawInDay(showingCount: number, skipped: number): string | undefined {
  if (showingCount > MAX_SHOWINGS_PER_DAY) return `more than ${MAX_SHOWINGS_PER_DAY} showings`;
  return skipped > 0 ? 'a showing with no believable end' : undefined;
}

export function createLiveSource(options: LiveOptions = {}): Required<Source> {
  const { now = Date.now, requestsPerSecond = 1, origins, deadlineMs = DEADLINE_MS } = options;
  const { log = logToConsole } = options;
  const cacheCinemas = createReplyCache<CinemaList>(now, ({ cinemas }) => cinemas.length);
  const cacheShowings = createReplyCache<ShowingsReply>(now, ({ showings }) => showings.length);
  const clients = Object.fromEntries(
    CHAINS.map((chain) => [
      chain,
      createChainClient(chain, { origin: origins?.[chain] ?? getOrigin(chain), requestsPerSecond, now }),
    ]),
  ) as Record<Chain, ChainClient>;

  async function fetchRows<Row>(
    chain: Chain,
    request: ChainRequest,
    format: ListFormat<Row>,
    deadline: AbortSignal,
  ): Promise<Reading<Row>> {
    try {
      return readRows(await clients[chain].ask(request, deadline), chain, READERS[chain], format);
    } catch (error) {
      if (error instanceof ChainFailure) log(error.message);
      throw error;
    }
  }

  // A partial reply is soon asked for again, and one with nothing in it is not kept at all.
  function judge(chain: Chain, flaw: string | undefined, records: unknown[], lifeMs: number): Outcome {
    if (!flaw) return { status: 'ok', expiresAt: now() + lifeMs };
    const message = `${CHAIN_NAMES[chain].en} sent ${flaw}.`;
    log(message);
    return { status: 'partial', message, expiresAt: records.length ? now() + SHOWINGS_LIFE_MS : undefined };
  }

  async function fetchCinemas(chain: Chain): Promise<Expiring<CinemaList>> {
    const format = READERS[chain].cinemas;
    const request = format.createRequest(getSeoulDate(now()));
    const { rows, flaw } = await fetchRows(chain, request, format, AbortSignal.timeout(deadlineMs));
    const fetchedAt = new Date(now()).toISOString();
    const cinemas = toCinemas(rows, chain, fetchedAt);

    // No chain is without cinemas for a whole day.
    const lifeMs = cinemas.length ? CINEMAS_LIFE_MS : SHOWINGS_LIFE_MS;
    return { ...judge(chain, flaw, cinemas, lifeMs), fetchedAt, cinemas };
  }

  function readCinemas(chain: Chain): Promise<Expiring<CinemaList>> {
    return cacheCinemas(chain, () => fetchCinemas(chain));
  }

  async function fetchShowings(cinema: CinemaKey, date: string): Promise<Expiring<ShowingsReply>> {
    const { chain } = cinema;
    const format = READERS[chain].showings;
    const deadline = AbortSignal.timeout(deadlineMs);
    let listed: ListedCinema | undefined;

    if (format.needsRegionCode) {
      const { status, message, fetchedAt, cinemas } = await readCinemas(chain);
      listed = cinemas.find(({ branchCode }) => branchCode === cinema.branchCode);
      if (!listed && status === 'partial') return { status, message, fetchedAt, showings: [] };
      if (!listed) throw new BadRequest(`${CHAIN_NAMES[chain].en} lists no cinema ${toCinemaId(cinema)}.`);
    }

    const request = format.createRequest(listed ?? cinema, date);
    const { rows, flaw } = await fetchRows(chain, request, format, deadline);
    const { showings, skipped } = toShowings(rows, cinema, date);
    return {
      ...judge(chain, flaw ?? findFlawInDay(showings.length, skipped), showings, SHOWINGS_LIFE_MS),
      fetchedAt: new Date(now()).toISOString(),
      showings: showings.slice(0, MAX_SHOWINGS_PER_DAY),
    };
  }

  async function readShowings(
    { chain, branchCode }: CinemaKey,
    date: string,
  ): Promise<Expiring<ShowingsReply>> {
    const cinema = { chain, branchCode: branchCode.toUpperCase() };
    if (!BRANCH_CODE.test(cinema.branchCode)) {
      const id = toCinemaId({ chain, branchCode });
      throw new BadRequest(
        isSampleCinema({ branchCode: branchCode.toLowerCase() })
          ? `${id} is a sample cinema, and this server reads the real chains.`
          : `${id} is not an id that ${CHAIN_NAMES[chain].en} uses.`,
      );
    }
    return cacheShowings(`${toCinemaId(cinema)}:${date}`, () => fetchShowings(cinema, date));
  }

  async function close(): Promise<void> {
    await Promise.all(CHAINS.map((chain) => clients[chain].close()));
  }

  return { readCinemas, readShowings, close };
}
