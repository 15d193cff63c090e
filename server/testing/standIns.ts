import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { type Chain, CHAINS } from '@cinema/showtimes';

import { listen } from '../http/listen';
import { type ServerOptions, startServer } from '../startServer';

export type Asked = { chain: Chain; wants: 'cinemas' | 'showings'; branch: string; date: string };

export type SeenRequest = Asked & {
  method: string | undefined;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
};

/** Returns a body to send with status 200, or nothing when it has taken over the response. */
type Answer = (request: SeenRequest, response: ServerResponse) => string | Buffer | void;

export type StandIns = { origins: Record<Chain, string>; close: () => Promise<void> };

const CINEMA_LIST_CALL = /searchRegnList|GetTicketingPageTOBE|onLoad/;
const BRANCH = /(?:siteNo=|\|\d+\||brchNo1":")(\w+)/;
const DATE = /(?:scnYmd=|playDate":"|playDe":")(\d{4})-?(\d\d)-?(\d\d)/;

/** What a request asks for, in any chain's terms. */
export function readRequest(chain: Chain, url: string, body: string): Asked {
  const request = decodeURIComponent(url + body);
  return {
    chain,
    wants: CINEMA_LIST_CALL.test(request) ? 'cinemas' : 'showings',
    branch: BRANCH.exec(request)?.[1] ?? '',
    date: DATE.exec(request)?.slice(1).join('-') ?? '',
  };
}

/** A loopback server in place of each chain. */
export async function startStandIns(answer: Answer): Promise<StandIns> {
  const unanswered = new Set<ServerResponse>();
  const servers = await Promise.all(
    CHAINS.map((chain) =>
      listen(async (request, response) => {
        const { method, url = '', headers } = request;
        const body = await text(request);
        const reply = answer({ ...readRequest(chain, url, body), method, url, headers, body }, response);
        if (reply === undefined) unanswered.add(response);
        else response.end(reply);
      }),
    ),
  );

  return {
    origins: Object.fromEntries(
      CHAINS.map((chain, index) => [chain, servers[index]!.url]),
    ) as StandIns['origins'],
    async close() {
      for (const response of unanswered) response.destroy();
      await Promise.all(servers.map((server) => server.close()));
    },
  };
}

/** The server with its real readers, all three pointed at stand-ins. The request rate is lifted by default. */
export async function startWithStandIns(
  answer: Answer,
  options: Omit<ServerOptions, 'source' | 'origins'> = {},
): ReturnType<typeof startServer> {
  const standIns = await startStandIns(answer);
  const server = await startServer({
    requestsPerSecond: Infinity,
    ...options,
    origins: standIns.origins,
  }).catch(async (error: unknown) => {
    await standIns.close();
    throw error;
  });
  return { url: server.url, close: () => standIns.close().then(server.close) };
}
