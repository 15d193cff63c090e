import type { Chain } from '@cinema/showtimes';

import { ChainFailure } from '../errors';
import type { Log } from '../log';
import type { PackedReply } from '../packedReply';
import { countCaller, type Page } from './pages';
import { createReadQueue } from './readQueue';
import { createRests } from './rests';
import { waitAtMost } from './waitAtMost';

// How long a caller waits for a turn before settling for the copy.
const PATIENCE_MS = 2500;
const BUSY_RETRY_MS = 10_000;

/** What a read gave: all of the page, some of it, or nothing usable. */
export type PageReading = { reply: PackedReply; extent: 'whole' | 'some' | 'none' };

type PageReader = { read: () => Promise<PageReading>; onKept?: () => void };
type PageServerOptions = { now: () => number; requestsPerSecond: number; log: Log };

export type PageServer = {
  /** Answers one caller, from the page's copy or from a read that all its callers share. */
  serve: (page: Page, reader: PageReader) => Promise<PackedReply>;
  close: () => void;
};

export function createPageServer(
  chain: Chain,
  { now, requestsPerSecond, log }: PageServerOptions,
): PageServer {
  const queue = createReadQueue(requestsPerSecond, now);
  const rests = createRests(chain, now);
  const reads = new Map<Page, Promise<PackedReply>>();

  async function readAndKeep(page: Page, { read, onKept }: PageReader): Promise<PackedReply> {
    rests.throwIfResting(page);
    const { reply, extent } = await read().catch((error: unknown) => {
      if (!(error instanceof ChainFailure)) throw error;
      log(error.message);
      error.details.retryAt = rests.noteFailure(page, error.details);
      queue.release(rests.isResting);
      throw error;
    });

    if (extent === 'none') {
      rests.noteFailure(page);
      return reply;
    }
    rests.noteSuccess(page);
    page.copy = reply;
    page.readAt = now();
    if (extent === 'whole') page.goodCopy = reply;
    onKept?.();
    return reply;
  }

  function queueRead(page: Page, reader: PageReader): Promise<PackedReply> {
    const read = new Promise<PackedReply>((resolve) =>
      queue.add(page, () => resolve(readAndKeep(page, reader))),
    );
    const forget = (): boolean => reads.delete(page);
    reads.set(page, read);
    read.then(forget, forget);
    return read;
  }

  async function serve(page: Page, reader: PageReader): Promise<PackedReply> {
    const { copy } = page;
    countCaller(page, now());
    if (copy?.expiresAt && now() < copy.expiresAt) return copy;
    rests.throwIfResting(page);

    // The read stays queued when this caller leaves, for the sake of the next one.
    const read = reads.get(page) ?? queueRead(page, reader);
    if (!queue.admitCaller(page)) {
      if (copy) return copy;
      const details = { status: 503, retryAt: now() + BUSY_RETRY_MS } as const;
      throw new ChainFailure(chain, 'has too many requests waiting; try again in a few seconds', details);
    }
    if (!copy) return read;
    return (await waitAtMost(read, PATIENCE_MS)) ?? (queue.has(page) ? copy : read);
  }

  return { serve, close: queue.clear };
}
