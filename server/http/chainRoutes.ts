import { gzipSync } from 'node:zlib';

import {
  type Chain,
  type CinemasReply,
  cinemasReplySchema,
  type ShowingsReply,
  showingsReplySchema,
} from '@cinema/showtimes';
import { type Context, Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { cors } from 'hono/cors';

import { BadRequest, ChainFailure } from '../errors';
import type { Log } from '../log';
import type { Expiring, Source } from '../source';
import { createDateParser, parseChain, parseCinemaId } from './query';

const REPLY_SCHEMAS = { cinemas: cinemasReplySchema, showings: showingsReplySchema };

type ListName = keyof typeof REPLY_SCHEMAS;
type Reply = Expiring<CinemasReply | ShowingsReply>;
type Bodies = Record<'identity' | 'gzip', Buffer<ArrayBuffer>>;

export function createChainRoutes(source: Source, now: () => number, log: Log): Hono {
  const parseDate = createDateParser(now);

  // A reply is checked, serialised and compressed once; its bytes live as long as the source keeps it.
  const bodiesByReply = new WeakMap<Reply, Bodies>();

  function encode(listName: ListName, reply: Reply): Bodies {
    const identity = Buffer.from(JSON.stringify(REPLY_SCHEMAS[listName].parse(reply)));
    const bodies = { identity, gzip: gzipSync(identity) };
    bodiesByReply.set(reply, bodies);
    return bodies;
  }

  // Hono's cors and compress middleware would turn every reply into a stream, at several times the cost.
  function send(context: Context, listName: ListName, reply: Reply, status: number): Response {
    const bodies = bodiesByReply.get(reply) ?? encode(listName, reply);
    const isGzip = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) !== '';
    const secondsLeft = reply.expiresAt ? Math.floor((reply.expiresAt - now()) / 1000) : 0;
    const headers: Record<string, string> = {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': secondsLeft > 0 ? `public, max-age=${secondsLeft}` : 'no-store',
      'Access-Control-Allow-Origin': '*',
      Vary: 'Accept-Encoding',
    };
    if (isGzip) headers['Content-Encoding'] = 'gzip';
    return new Response(isGzip ? bodies.gzip : bodies.identity, { status, headers });
  }

  function answerWith(listName: ListName, read: (chain: Chain, context: Context) => Promise<Reply>) {
    return async (context: Context): Promise<Response> => {
      let chain: Chain | undefined;
      try {
        chain = parseChain(context.req.param('chain') ?? '');
        const reply = await read(chain, context);
        return send(context, listName, reply, reply.status === 'failed' ? 502 : 200);
      } catch (error) {
        const { message, status } = explain(error, chain);
        const fetchedAt = new Date(now()).toISOString();

        // The route's schema keeps the empty list that belongs to it.
        const reply = { status: 'failed' as const, fetchedAt, message, cinemas: [], showings: [] };
        return send(context, listName, reply, status);
      }
    };
  }

  function explain(error: unknown, chain: Chain | undefined): BadRequest | ChainFailure {
    if (error instanceof BadRequest || error instanceof ChainFailure) return error;
    if (!chain) throw error;
    const failure = new ChainFailure(chain, 'could not be read');
    log(`${failure.message} ${String(error)}`);
    return failure;
  }

  return new Hono()
    .options('/*', cors({ allowMethods: ['GET', 'HEAD'] }))
    .get(
      '/:chain/cinemas',
      answerWith('cinemas', (chain) => source.readCinemas(chain)),
    )
    .get(
      '/:chain/showings',
      answerWith('showings', (chain, { req }) =>
        source.readShowings(parseCinemaId(req.query('cinemaId'), chain), parseDate(req.query('date'))),
      ),
    );
}
