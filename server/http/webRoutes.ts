import { existsSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { getPath } from 'hono/utils/url';

const HASHED_FILES = /^\/(_expo|assets)\//;

/** Serves an exported web app, with its index page for every route that the app resolves itself. */
export function createWebRoutes(webRoot: string): Hono {
  const root = resolve(webRoot);
  const indexPath = join(root, 'index.html');
  if (!existsSync(indexPath)) {
    throw new Error(`There is no web app in ${root}. Build it, or pass --no-web for the backend alone.`);
  }
  const serveIndex = serveStatic({ path: indexPath });

  // Exported font paths hold `@`. Some clients escape it, and serveStatic refuses any path with an escape.
  const app = new Hono({ getPath: (request) => getPath(request).replaceAll('%40', '@') });

  return app.get(
    '*',
    compress(),
    async (context, next) => {
      await next();
      const isHashed = context.res.ok && HASHED_FILES.test(context.req.path);
      context.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root }),
    (context, next) => {
      const { path } = context.req;
      return HASHED_FILES.test(path) || extname(path) ? next() : serveIndex(context, next);
    },
  );
}
