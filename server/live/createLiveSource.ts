import { type Chain, CHAIN_NAMES, CHAINS, isSampleCinema } from '@cinema/showtimes';

import { BadRequest } from '../errors';
import { type Log, logToConsole } from '../log';
import { type CinemaKey, type PackedSource, toCinemaId } from '../source';
import { type ChainClient, createChainClient } from './chainClient';
import { type ChainSource, createChainSource } from './chainSource';
import { BRANCH_CODE } from './fields';
import { getOrigin } from './origins';

// The app gives up after 10 s, and the failure has to reach it first.
const DEADLINE_MS = 9000;

export type LiveOptions = {
  /** The clock, in epoch milliseconds. It also times the copies and the rests. */
  now?: () => number;

  /** For each chain. `Infinity` lifts the limit. */
  requestsPerSecond?: number;

  /** Replaces the chains' origins, ahead of `CHAIN_A_URL` and its like. */
  origins?: Record<Chain, string>;

  /** Replaces HTTP as the way to a chain. */
  connect?: (chain: Chain) => ChainClient;
  deadlineMs?: number;
  log?: Log;
};

function parseBranchCode(cinema: CinemaKey): string {
  const branchCode = cinema.branchCode.toUpperCase();
  if (BRANCH_CODE.test(branchCode)) return branchCode;
  throw new BadRequest(
    isSampleCinema({ branchCode: branchCode.toLowerCase() })
      ? `${toCinemaId(cinema)} is a sample cinema, and this server reads the real chains.`
      : `${toCinemaId(cinema)} is not an id that ${CHAIN_NAMES[cinema.chain].en} uses.`,
  );
}

export function createLiveSource({
  now = Date.now,
  requestsPerSecond = 1,
  origins,
  deadlineMs = DEADLINE_MS,
  connect = (chain) =>
    createChainClient(chain, { origin: origins?.[chain] ?? getOrigin(chain), deadlineMs, now }),
  log = logToConsole,
}: LiveOptions = {}): Required<PackedSource> {
  const options = { now, requestsPerSecond, deadlineMs, log };
  const sources = Object.fromEntries(
    CHAINS.map((chain) => [chain, createChainSource(chain, connect(chain), options)]),
  ) as Record<Chain, ChainSource>;

  return {
    readCinemas: (chain) => sources[chain].readCinemas(),
    readShowings: async (cinema, date) => sources[cinema.chain].readShowings(parseBranchCode(cinema), date),
    async close() {
      await Promise.all(CHAINS.map((chain) => sources[chain].close()));
    },
  };
}
