import type { Chain } from '@cinema/showtimes';
import PQueue from 'p-queue';
import { Agent, errors, request } from 'undici';

import { ChainFailure } from '../errors';
import { type ChainRequest, USER_AGENT } from './reader';

export const MAX_REPLY_BYTES = 5_000_000;

// At a request a second, one that waited behind more would have little of its deadline left.
export const MAX_WAITING = 6;

const DEFAULT_REST_MS = 60_000;
const LONGEST_REST_MS = 24 * 60 * 60_000;
const REFUSAL_STATUSES = [403, 429, 503];
const REFUSAL_BODY = /^\s*(<|Workload is so high)/i;

type ClientOptions = { origin: string; requestsPerSecond: number; now: () => number };

export type ChainClient = {
  /** The reply's body. Throws a `ChainFailure`, at the latest when the deadline is signalled. */
  ask: (chainRequest: ChainRequest, deadline: AbortSignal) => Promise<string>;
  close: () => Promise<void>;
};

/** `Retry-After` is a number of seconds or a date. */
function toRestMs(retryAfter: string, now: number): number {
  const askedMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
  return askedMs > 0 ? Math.min(askedMs, LONGEST_REST_MS) : DEFAULT_REST_MS;
}

/** The only way to a chain. Each chain has its own queue and connections, so none can delay another. */
export function createChainClient(
  chain: Chain,
  { origin, requestsPerSecond, now }: ClientOptions,
): ChainClient {
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const queue = new PQueue(
    requestsPerSecond === Infinity
      ? {}
      : { intervalCap: 1, interval: 1000 / requestsPerSecond, strict: true },
  );
  let restsUntil = -Infinity;

  function throwIfResting(): void {
    const seconds = Math.ceil((restsUntil - now()) / 1000);
    if (seconds > 0)
      throw new ChainFailure(chain, `refused a recent request; try again in ${seconds} s`, 503);
  }

  async function send({ path, body }: ChainRequest, signal: AbortSignal): Promise<string> {
    throwIfResting();
    const response = await request(origin + path, {
      dispatcher,
      signal,
      method: body ? 'POST' : 'GET',
      headers: { 'User-Agent': USER_AGENT, Accept: 'application/json', 'Content-Type': body?.type },
      body: body?.text,
    });

    const { statusCode, headers } = response;
    if (statusCode === 200) {
      const text = await response.body.text();
      if (!REFUSAL_BODY.test(text)) return text;
    } else {
      // The body is never read: a block page holds the caller's address.
      void response.body.dump({ limit: 1 });
      if (!REFUSAL_STATUSES.includes(statusCode))
        throw new ChainFailure(chain, `answered HTTP ${statusCode}`);
    }

    restsUntil = Math.max(restsUntil, now() + toRestMs(String(headers['retry-after']), now()));
    const sign = statusCode === 200 ? 'a notice in place of data' : `HTTP ${statusCode}`;
    throw new ChainFailure(chain, `refused the request (${sign})`, 503);
  }

  return {
    async ask(chainRequest, deadline) {
      throwIfResting();
      if (queue.size >= MAX_WAITING) {
        throw new ChainFailure(chain, 'has too many requests waiting; try again in a few seconds', 503);
      }

      try {
        return await queue.add(() => send(chainRequest, deadline), { signal: deadline });
      } catch (error) {
        if (error instanceof ChainFailure) throw error;
        if (deadline.aborted) throw new ChainFailure(chain, 'did not answer in time', 504);
        if (error instanceof errors.ResponseExceededMaxSizeError) {
          throw new ChainFailure(chain, 'sent a reply that is too large');
        }
        throw new ChainFailure(chain, `could not be reached (${(error as NodeJS.ErrnoException).code})`);
      }
    },
    close: () => dispatcher.destroy(),
  };
}
