import type { Chain } from '@cinema/showtimes';
import { Agent, errors, request } from 'undici';

import { ChainFailure, createTimeout } from '../errors';
import { type ChainRequest, USER_AGENT } from './reader';

export const MAX_REPLY_BYTES = 5_000_000;

const WEB_PAGE = /^\s*</;
const OVERLOAD_TEXT = /^\s*Workload is so high/i;
const BLOCK_WORDS = /\b(blocked|access denied|forbidden)\b|비정상적으로|(접근|접속|요청)이? ?(차단|거부)/i;

type ClientOptions = { origin: string; deadlineMs: number; now: () => number };

export type ChainClient = {
  /** The reply's body. Throws a `ChainFailure`, at the latest after the deadline. */
  ask: (chainRequest: ChainRequest) => Promise<string>;
  close: () => Promise<void>;
};

/** `Retry-After` is a number of seconds or a date. */
function parseRetryAfter(header: string, now: number): number | undefined {
  const retryAt = /^\d+$/.test(header) ? now + Number(header) * 1000 : Date.parse(header);
  return retryAt > now ? retryAt : undefined;
}

/** The body is only ever matched, never quoted: a block page holds the caller's address. */
function findFailure(chain: Chain, http: number, body: string, retryAt?: number): ChainFailure | undefined {
  const refuse = (sign: string, details: ChainFailure['details']): ChainFailure =>
    new ChainFailure(chain, `refused the request (${sign})`, { status: 503, retryAt, ...details });

  if (http === 403) return refuse('HTTP 403', { scope: 'chain', reason: 'forbidden' });
  if (http === 429) return refuse('HTTP 429', { scope: 'chain' });
  if (OVERLOAD_TEXT.test(body)) return refuse('overloaded', { scope: 'chain' });
  if (http === 503) return refuse('HTTP 503', { scope: 'branch' });
  if (http !== 200) return new ChainFailure(chain, `answered HTTP ${http}`, { scope: 'branch', retryAt });
  if (!WEB_PAGE.test(body)) return undefined;
  return BLOCK_WORDS.test(body)
    ? refuse('a block page', { scope: 'chain', reason: 'forbidden' })
    : refuse('a web page in place of data', { scope: 'branch' });
}

/** The only way to a chain. Each has its own connections, so none can delay another. */
export function createChainClient(chain: Chain, { origin, deadlineMs, now }: ClientOptions): ChainClient {
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });

  async function send({ path, body }: ChainRequest, signal: AbortSignal): Promise<string> {
    const response = await request(origin + path, {
      dispatcher,
      signal,
      method: body ? 'POST' : 'GET',
      headers: { 'User-Agent': USER_AGENT, Accept: 'application/json', 'Content-Type': body?.type },
      body: body?.text,
    });
    const { statusCode, headers } = response;

    // These count from their status alone, however their body ends.
    const isRefused = statusCode === 403 || statusCode === 429;
    if (isRefused) void response.body.dump({ limit: 1 });
    const text = isRefused ? '' : await response.body.text();

    const failure = findFailure(
      chain,
      statusCode,
      text,
      parseRetryAfter(String(headers['retry-after']), now()),
    );
    if (failure) throw failure;
    return text;
  }

  return {
    async ask(chainRequest) {
      const deadline = AbortSignal.timeout(deadlineMs);
      try {
        return await send(chainRequest, deadline);
      } catch (error) {
        if (error instanceof ChainFailure) throw error;
        if (deadline.aborted) throw createTimeout(chain);
        if (error instanceof errors.ResponseExceededMaxSizeError) {
          throw new ChainFailure(chain, 'sent a reply that is too large');
        }
        const { code } = error as NodeJS.ErrnoException;
        throw new ChainFailure(chain, `could not be reached (${code})`, { scope: 'connection' });
      }
    },
    close: () => dispatcher.destroy(),
  };
}
