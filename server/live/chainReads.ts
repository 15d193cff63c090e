// One request to a chain, from its body to the reply that callers get.

import {
  type Chain,
  CHAIN_NAMES,
  DAY_MINUTES,
  getSeoulDate,
  MAX_SHOWINGS_PER_DAY,
  MINUTE_MS,
  type ReplyEnvelope,
} from '@cinema/showtimes';

import type { Log } from '../log';
import { pack, type PackedReply } from '../packedReply';
import { toShowings } from '../rows/toShowings';
import type { ChainClient } from './chainClient';
import { type ListedCinema, toCinemas } from './cinemaRows';
import type { PageReading } from './pageServer';
import type { Reader } from './reader';
import { cgv } from './readers/cgv';
import { lotte } from './readers/lotte';
import { megabox } from './readers/megabox';
import { readRows } from './readRows';

const READERS: Record<Chain, Reader> = { A: cgv, B: lotte, C: megabox };
const SHOWINGS_LIFE_MS = MINUTE_MS;
const CINEMAS_LIFE_MS = DAY_MINUTES * MINUTE_MS;

export type ChainReads = {
  /** By branch code. Only a list that was read whole takes one away. */
  getKnownCinemas: () => ReadonlyMap<string, ListedCinema>;
  readCinemas: () => Promise<PageReading>;
  readShowings: (cinema: ListedCinema, date: string) => Promise<PageReading>;
};

function findFlawInDay(showingCount: number, skipped: number): string | undefined {
  if (showingCount > MAX_SHOWINGS_PER_DAY) return `more than ${MAX_SHOWINGS_PER_DAY} showings`;
  return skipped > 0 ? 'a showing with no believable end' : undefined;
}

export function createChainReads(chain: Chain, client: ChainClient, now: () => number, log: Log): ChainReads {
  const reader = READERS[chain];
  let knownCinemas = new Map<string, ListedCinema>();

  function createEnvelope(flaw: string | undefined): ReplyEnvelope {
    const fetchedAt = new Date(now()).toISOString();
    if (!flaw) return { status: 'ok', fetchedAt };
    const message = `${CHAIN_NAMES[chain].en} sent ${flaw}.`;
    log(message);
    return { status: 'partial', fetchedAt, message };
  }

  // A partial reply is soon asked for again, and one with nothing in it is not kept at all.
  function judge(reply: PackedReply, flaw: string | undefined, count: number, lifeMs: number): PageReading {
    if (!flaw) return { reply: { ...reply, expiresAt: now() + lifeMs }, extent: 'whole' };
    if (count === 0) return { reply, extent: 'none' };
    return { reply: { ...reply, expiresAt: now() + SHOWINGS_LIFE_MS }, extent: 'some' };
  }

  return {
    getKnownCinemas: () => knownCinemas,

    async readCinemas() {
      const body = await client.ask(reader.cinemas.createRequest(getSeoulDate(now())));
      const reading = readRows(body, chain, reader, reader.cinemas);
      const flaw = reading.flaw ?? (reading.rows.length === 0 ? 'no cinemas' : undefined);
      const envelope = createEnvelope(flaw);
      const listed = toCinemas(reading.rows, chain, envelope.fetchedAt);
      knownCinemas = flaw ? new Map([...knownCinemas, ...listed]) : listed;

      const reply = pack('cinemas', { ...envelope, cinemas: [...knownCinemas.values()] });
      return judge(reply, flaw, knownCinemas.size, CINEMAS_LIFE_MS);
    },

    async readShowings(cinema, date) {
      const body = await client.ask(reader.showings.createRequest(cinema, date));
      const reading = readRows(body, chain, reader, reader.showings);
      const { showings, skipped } = toShowings(reading.rows, cinema, date);
      const flaw = reading.flaw ?? findFlawInDay(showings.length, skipped);

      const reply = pack('showings', {
        ...createEnvelope(flaw),
        showings: showings.slice(0, MAX_SHOWINGS_PER_DAY),
      });
      return judge(reply, flaw, showings.length, SHOWINGS_LIFE_MS);
    },
  };
}
