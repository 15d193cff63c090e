import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

export const LOOPBACK = '127.0.0.1';

// Long enough for a read that has just begun to reach its deadline.
const DRAIN_MS = 9500;

export type RunningServer = { url: string; close: () => Promise<void> };

/** `close` lets the requests under way finish, and then ends every connection. */
export async function listen(listener: RequestListener, port = 0, host = LOOPBACK): Promise<RunningServer> {
  const openResponses = new Set<ServerResponse>();
  const server = createServer((request, response) => {
    openResponses.add(response);
    response.on('close', () => {
      openResponses.delete(response);
      hangUpIfDrained();
    });
    listener(request, response);
  });

  // Node leaves open a connection that a browser made ahead of need.
  function hangUpIfDrained(): void {
    if (!server.listening && openResponses.size === 0) server.closeAllConnections();
  }

  async function close(): Promise<void> {
    const closed = new Promise((resolve) => server.close(resolve));
    const timer = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    hangUpIfDrained();
    await closed;
    clearTimeout(timer);
  }

  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`, close };
}
