import { LRUCache } from 'lru-cache';

import type { Expiring } from '../source';

// At a request a second for each of three chains, 180 days can be fresh at once.
const MAX_REPLIES = 200;
const MAX_RECORDS = 40_000;

type ReplyCache<Reply> = (key: string, read: () => Promise<Expiring<Reply>>) => Promise<Expiring<Reply>>;

/** Keeps each reply until its own `expiresAt`. Callers of a key that is being read share that read. */
export function createReplyCache<Reply extends object>(
  now: () => number,
  countRecords: (reply: Reply) => number,
): ReplyCache<Reply> {
  const replies = new LRUCache<string, Expiring<Reply>>({
    max: MAX_REPLIES,
    maxSize: MAX_RECORDS,
    sizeCalculation: (reply) => countRecords(reply) + 1,
  });

  // Reads stay outside the LRU: there, a flood of requests bound to fail would evict good replies.
  const reads = new Map<string, Promise<Expiring<Reply>>>();

  async function readAndKeep(key: string, read: () => Promise<Expiring<Reply>>): Promise<Expiring<Reply>> {
    const reply = await read();
    if (reply.expiresAt) replies.set(key, reply);
    return reply;
  }

  return async (key, read) => {
    const kept = replies.get(key);
    if (kept?.expiresAt && now() < kept.expiresAt) return kept;

    const shared = reads.get(key) ?? readAndKeep(key, read).finally(() => reads.delete(key));
    reads.set(key, shared);
    return shared;
  };
}
