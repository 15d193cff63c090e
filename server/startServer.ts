import { getRequestListener } from '@hono/node-server';

import { createApp } from './http/createApp';
import { listen, type RunningServer } from './http/listen';
import { createLiveSource, type LiveOptions } from './live/createLiveSource';
import { logToConsole } from './log';
import { createSampleSource } from './sample/createSampleSource';
import { type PackedSource, type Source, toPackedSource } from './source';

export type ServerOptions = LiveOptions & {
  /** Any free port by default. */
  port?: number;
  host?: string;

  /** The folder of the exported web app. Without it the backend runs alone. */
  webRoot?: string;
  source?: 'live' | 'sample' | Source;
};

function createSource({ source = 'live', ...options }: ServerOptions & { now: () => number }): PackedSource {
  if (source === 'live') return createLiveSource(options);
  return toPackedSource(source === 'sample' ? createSampleSource(options.now) : source);
}

export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const { port, host, webRoot, now = Date.now, log = logToConsole } = options;
  const source = createSource({ ...options, now, log });
  const app = createApp({ source, now, log, webRoot });
  const server = await listen(getRequestListener(app.fetch), port, host);

  return {
    url: server.url,
    async close() {
      await server.close();
      await source.close?.();
    },
  };
}
