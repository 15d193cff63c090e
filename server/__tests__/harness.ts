import { cinemasReplySchema, showingsReplySchema } from '@cinema/showtimes';
import { request } from 'undici';

import {
  inventCinemasReply,
  INVENTED_BRANCH,
  INVENTED_DATE,
  inventShowingsReply,
} from '../testing/inventedReplies';
import { startWithStandIns } from '../testing/standIns';
import * as released from './releasedApp';

/** 09:00 in Seoul on the invented date. */
export const MORNING = Date.parse('2027-01-09T00:00Z');

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const pick = (records, key) => records.map((record) => record[key]);

const cleanUps = [];
afterEach(async () => {
  for (const close of cleanUps.splice(0).reverse()) await close();
});

export function closeAfterTest(running) {
  cleanUps.push(running.close);
  return running;
}

export async function get(url, headers = {}) {
  const response = await request(url, { headers, reset: true });
  const bytes = Buffer.from(await response.body.arrayBuffer());
  return { http: response.statusCode, headers: response.headers, bytes, text: bytes.toString() };
}

/** Every reply that a test sees has passed the schemas that this app and the 1.0.1 app read it with. */
export function createClient(url) {
  async function getReply(path, schema) {
    const { http, headers, text } = await get(url + path);
    (schema === cinemasReplySchema ? released.cinemasReplySchema : released.showingsReplySchema).parse(
      JSON.parse(text),
    );
    return { http, headers, text, ...schema.parse(JSON.parse(text)) };
  }
  return {
    url,
    getReply,
    cinemas: (chain) => getReply(`/chains/${chain}/cinemas`, cinemasReplySchema),
    showings: (chain, { branch = INVENTED_BRANCH, date = INVENTED_DATE } = {}) =>
      getReply(`/chains/${chain}/showings?cinemaId=${chain}:${branch}&date=${date}`, showingsReplySchema),
  };
}

/** 7001 to 7020. */
export const BRANCHES = Array.from({ length: 20 }, (_, index) => String(Number(INVENTED_BRANCH) + index));

export function answerPlainly({ chain, wants, branch, date }) {
  if (wants === 'showings') return inventShowingsReply(chain, [{ branch, date }]);
  return inventCinemasReply(
    chain,
    BRANCHES.map((branch) => ({ branch })),
  );
}

/** The real readers before stand-ins. `showings` and `cinemas` answer those requests. */
export async function startReaders({ showings = answerPlainly, cinemas = answerPlainly, ...options } = {}) {
  const clock = { time: options.time ?? MORNING };
  const seen = { showings: [], cinemas: [] };
  const logs = [];
  const server = await startWithStandIns(
    (request, response) => {
      seen[request.wants].push(request);
      return { showings, cinemas }[request.wants](request, response);
    },
    { now: () => clock.time, log: (line) => logs.push(line), ...options },
  );
  return { ...createClient(closeAfterTest(server).url), clock, seen, logs };
}

export async function readBody(chain, body) {
  return (await startReaders({ showings: () => body })).showings(chain);
}

export function readDay(chain, rows) {
  return readBody(chain, inventShowingsReply(chain, rows));
}

export async function readList(chain, cinemas) {
  return (await startReaders({ cinemas: () => inventCinemasReply(chain, cinemas) })).cinemas(chain);
}

export function answerStatus(status, headers = {}, body = '<html>Blocked: 203.0.113.7</html>') {
  return (_, response) => void response.writeHead(status, headers).end(body);
}

export async function waitUntil(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 5));
}
