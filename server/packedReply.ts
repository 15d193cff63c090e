import { gunzipSync, gzipSync } from 'node:zlib';

import {
  type CinemasReply,
  cinemasReplySchema,
  type ReplyEnvelope,
  type ShowingsReply,
  showingsReplySchema,
} from '@cinema/showtimes';

import { type BadRequest, ChainFailure } from './errors';

const REPLY_SCHEMAS = { cinemas: cinemasReplySchema, showings: showingsReplySchema };

type Reply = CinemasReply | ShowingsReply;

export type ListName = keyof typeof REPLY_SCHEMAS;

/** A reply as it is kept and sent: checked once, and gzipped to about a fifteenth of its size. */
export type PackedReply = {
  httpStatus: number;
  gzip: Uint8Array<ArrayBuffer>;

  /** In epoch milliseconds. Caches may keep the reply until then; without it, none may. */
  expiresAt?: number;
  retryAt?: number;
};

// zlib returns a view of a 16 kB buffer, and a kept reply would hold on to all of it.
function compress(reply: ReplyEnvelope): Uint8Array<ArrayBuffer> {
  return new Uint8Array(gzipSync(JSON.stringify(reply)));
}

export function pack(listName: ListName, reply: Reply): PackedReply {
  return {
    httpStatus: reply.status === 'failed' ? 502 : 200,
    gzip: compress(REPLY_SCHEMAS[listName].parse(reply)),
  };
}

export function unpack<Unpacked extends Reply>({ gzip }: PackedReply): Unpacked {
  return JSON.parse(gunzipSync(gzip).toString());
}

/** Carries the records and `fetchedAt` of `copy`, where there is one. */
export function packFailure(
  listName: ListName,
  error: BadRequest | ChainFailure,
  now: number,
  copy?: PackedReply,
): PackedReply {
  const { status = 502, reason, retryAt } = error instanceof ChainFailure ? error.details : { status: 400 };
  const kept = copy ? unpack(copy) : { fetchedAt: new Date(now).toISOString(), [listName]: [] };
  return {
    httpStatus: status,
    gzip: compress({ ...kept, status: 'failed', message: error.message, reason }),
    retryAt,
  };
}
