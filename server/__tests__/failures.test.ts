import { CHAIN_NAMES, CHAINS } from '@cinema/showtimes';

import { MAX_REPLY_BYTES } from '../live/chainClient';
import { answerPlainly, answerStatus, startReaders } from './harness';

const FAULTS = [
  ['a web page with status 200', 503, () => '\uFEFF\n<!DOCTYPE html><p>Your address: 203.0.113.7</p>'],
  ['an overload text with status 200', 503, () => 'Workload is so high. Please, try again later!'],
  ['403', 503, answerStatus(403)],
  ['429', 503, answerStatus(429)],
  ['500', 502, answerStatus(500)],
  ['a redirect', 502, answerStatus(302, { Location: '/elsewhere' })],
  ['an error in a proper reply', 502, () => '{"statusCode":-1,"IsOK":"false","statCd":-1,"data":null}'],
  ['a reset connection', 502, (_, response) => void response.socket.resetAndDestroy()],
  ['a body cut short', 502, (_, response) => void response.write('{"data":[', () => response.destroy())],
  ['an oversized body', 502, (request) => answerPlainly(request) + ' '.repeat(MAX_REPLY_BYTES)],
  ['no answer', 504, () => {}],
  ['a body that never ends', 504, (_, response) => void response.write('{"data":[')],
];

describe.each(CHAINS)('chain %s', (chain) => {
  describe.each(['showings', 'cinemas'])('%s', (list) => {
    test.each(FAULTS)('%s is failed with HTTP %i', async (_, http, answer) => {
      const server = await startReaders({ [list]: answer, deadlineMs: http === 504 ? 150 : undefined });
      const reply = await server[list](chain);

      expect(reply).toMatchObject({
        http,
        status: 'failed',
        [list]: [],
        headers: { 'cache-control': 'no-store' },
      });
      expect(reply.message).toContain(CHAIN_NAMES[chain].en);
      expect(server.logs).toEqual([reply.message]);
      expect(reply.text).not.toContain('203.0.113.7');
    });
  });
});

test("Lotte Cinema's showings fail when its cinema list does", async () => {
  const server = await startReaders({ cinemas: answerStatus(500) });
  expect(await server.showings('B')).toMatchObject({ http: 502, message: 'Lotte Cinema answered HTTP 500.' });
});
