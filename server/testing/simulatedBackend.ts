import type { Hono } from 'hono';

import { createApp } from '../http/createApp';
import { createLiveSource } from '../live/createLiveSource';
import { type Asked, readRequest } from './standIns';

const ANSWER_MS = 300;

/** The whole backend with no sockets, so that it runs on fake timers. Its chains answer in 300 ms. */
export function createSimulatedBackend(answer: (asked: Asked & { sentAt: number }) => string): Hono {
  const now = (): number => Date.now();
  const log = (): void => {};
  const source = createLiveSource({
    now,
    log,
    connect: (chain) => ({
      async ask({ path, body }) {
        const sentAt = now();
        await new Promise((resolve) => setTimeout(resolve, ANSWER_MS));
        return answer({ ...readRequest(chain, path, body?.text ?? ''), sentAt });
      },
      close: async () => {},
    }),
  });
  return createApp({ source, now, log, webRoot: undefined });
}
