import { Hono } from 'hono';

import type { Log } from '../log';
import type { PackedSource } from '../source';
import { createChainRoutes } from './chainRoutes';
import { createWebRoutes } from './webRoutes';

type AppOptions = { source: PackedSource; now: () => number; log: Log; webRoot: string | undefined };

export function createApp({ source, now, log, webRoot }: AppOptions): Hono {
  const backend = new Hono()
    .get('/health', (context) => context.json({ status: 'ok' }, 200, { 'Cache-Control': 'no-store' }))
    .route('/chains', createChainRoutes(source, now, log));
  if (webRoot === undefined) return backend;

  // Only what the backend has no route for reaches the web app, so its middleware costs the backend nothing.
  const web = createWebRoutes(webRoot);
  return backend.notFound((context) =>
    /^\/chains(\/|$)/.test(context.req.path)
      ? context.text('404 Not Found', 404)
      : web.fetch(context.req.raw),
  );
}
