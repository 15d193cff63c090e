import { gunzipSync } from 'node:zlib';

import type { Chain } from '@cinema/showtimes';
import { type Context, Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { cors } from 'hono/cors';

import { BadRequest, ChainFailure } from '../errors';
import type { Log } from '../log';
import { type ListName, type PackedReply, packFailure } from '../packedReply';
import type { PackedSource } from '../source';
import { createDateParser, parseChain, parseCinemaId } from './query';

export function createChainRoutes(source: PackedSource, now: () => number, log: Log): Hono {
  const parseDate = createDateParser(now);

  // Hono's cors and compress middleware would turn every reply into a stream, at several times the cost.
  function send(context: Context, { httpStatus, gzip, expiresAt = 0, retryAt = 0 }: PackedReply): Response {
    const isGzip = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) !== '';
    const secondsLeft = Math.floor((expiresAt - now()) / 1000);
    const headers: Record<string, string> = {
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': secondsLeft > 0 ? `public, max-age=${secondsLeft}` : 'no-store',
      'Access-Control-Allow-Origin': '*',
      Vary: 'Accept-Encoding',
    };
    if (isGzip) headers['Content-Encoding'] = 'gzip';
    if (retryAt) {
      headers['Retry-After'] = String(Math.max(Math.ceil((retryAt - now()) / 1000), 1));
      headers['Access-Control-Expose-Headers'] = 'Retry-After';
    }
    return new Response(isGzip ? gzip : gunzipSync(gzip), { status: httpStatus, headers });
  }

  function answerWith(listName: ListName, read: (chain: Chain, context: Context) => Promise<PackedReply>) {
    return async (context: Context): Promise<Response> => {
      let chain: Chain | undefined;
      try {
        chain = parseChain(context.req.param('chain') ?? '');
        return send(context, await read(chain, context));
      } catch (error) {
        return send(context, packFailure(listName, explain(error, chain), now()));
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
