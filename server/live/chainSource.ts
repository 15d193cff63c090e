import { type Chain, CHAIN_NAMES } from '@cinema/showtimes';

import { BadRequest, ChainFailure, createTimeout } from '../errors';
import type { Log } from '../log';
import { type ListName, pack, type PackedReply, packFailure, unpack } from '../packedReply';
import { toCinemaId } from '../source';
import type { ChainClient } from './chainClient';
import { createChainReads } from './chainReads';
import { createDayPages, createPage, type Page } from './pages';
import { createPageServer } from './pageServer';
import { waitAtMost } from './waitAtMost';

type ChainOptions = { now: () => number; requestsPerSecond: number; deadlineMs: number; log: Log };

export type ChainSource = {
  readCinemas: () => Promise<PackedReply>;
  readShowings: (branchCode: string, date: string) => Promise<PackedReply>;
  close: () => Promise<void>;
};

/** One chain, with a queue, rests and copies of its own. */
export function createChainSource(chain: Chain, client: ChainClient, options: ChainOptions): ChainSource {
  const { now, deadlineMs, log } = options;
  const reads = createChainReads(chain, client, now, log);
  const pageServer = createPageServer(chain, options);
  const listPage = createPage('');
  const dayPages = createDayPages(now);

  async function answer(
    listName: ListName,
    serving: Promise<PackedReply>,
    getCopy: () => PackedReply | undefined,
  ): Promise<PackedReply> {
    const fail = (error: unknown): PackedReply => {
      if (!(error instanceof ChainFailure)) throw error;
      return packFailure(listName, error, now(), getCopy());
    };
    return (await waitAtMost(serving, deadlineMs).catch(fail)) ?? fail(createTimeout(chain));
  }

  function serveList(): Promise<PackedReply> {
    return pageServer.serve(listPage, { read: reads.readCinemas });
  }

  function readShowings(branchCode: string, date: string): Promise<PackedReply> {
    let dayPage: Page | undefined;

    async function serveDay(): Promise<PackedReply> {
      if (!reads.getKnownCinemas().has(branchCode)) {
        const list = await serveList();

        // Only a whole list shows that a branch does not exist. Until then its day cannot be read.
        if (!listPage.goodCopy) return pack('showings', { ...unpack(list), showings: [] });
      }
      const cinema = reads.getKnownCinemas().get(branchCode);
      if (!cinema) {
        throw new BadRequest(
          `${CHAIN_NAMES[chain].en} lists no cinema ${toCinemaId({ chain, branchCode })}.`,
        );
      }

      const page = (dayPage = dayPages.open(branchCode, date));
      return pageServer.serve(page, {
        read: () => reads.readShowings(cinema, date),
        onKept: () => dayPages.weigh(page, date),
      });
    }

    // A failed reply cannot say that its showings are partial, so it carries only a whole day.
    return answer('showings', serveDay(), () => dayPage?.goodCopy);
  }

  return {
    readCinemas: () => answer('cinemas', serveList(), () => listPage.copy),
    readShowings,
    close() {
      pageServer.close();
      return client.close();
    },
  };
}
