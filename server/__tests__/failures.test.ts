import { CHAIN_NAMES, CHAINS } from '@cinema/showtimes';

import { MAX_REPLY_BYTES } from '../live/chainClient';
import { MAX_ROWS } from '../live/readRows';
import { answerPlainly, answerStatus, readBody, readDay, startReaders, waitUntil } from './harness';

const FAULTS = [
  ['a web page with status 200', 503, () => '\uFEFF\n<!DOCTYPE html><p>Your address: 203.0.113.7</p>'],
  ['an overload text with status 200', 503, () => 'Workload is so high. Please, try again later!'],
  ['403', 503, answerStatus(403)],
  ['429', 503, answerStatus(429)],
  ['503', 503, answerStatus(503)],
  ['500', 502, answerStatus(500)],
  ['a redirect', 502, answerStatus(302, { Location: '/elsewhere' })],
  ['an error in a proper reply', 502, () => '{"statusCode":-1,"IsOK":"false","statCd":-1,"data":null}'],
  ['a reset connection', 502, (_, response) => void response.socket.resetAndDestroy()],
  ['a body cut short', 502, (_, response) => void response.write('{"data":[', () => response.destroy())],
  ['an oversized body', 502, (request) => answerPlainly(request) + ' '.repeat(MAX_REPLY_BYTES)],
  ['too many rows', 502, (request) => answerPlainly(request).replace('[', `[${'{},'.repeat(MAX_ROWS)}`)],
  ['no answer', 504, () => {}],
  ['a body that never ends', 504, (_, response) => void response.write('{"data":[')],
];

describe.each(CHAINS)('chain %s', (chain) => {
  describe.each(['showings', 'cinemas'])('%s', (list) => {
    test.each(FAULTS)('%s is failed with HTTP %i', async (_, http, answer) => {
      const server = await startReaders({ [list]: answer, deadlineMs: http === 504 ? 200 : undefined });
      const reply = await server[list](chain);

      expect(reply).toMatchObject({
        http,
        status: 'failed',
        [list]: [],
        headers: { 'cache-control': 'no-store' },
      });
      expect(reply.message).toContain(CHAIN_NAMES[chain].en);
      if (http === 503) expect(reply.headers['retry-after']).toBe('60');
      await waitUntil(() => server.logs.length > 0);
      expect(server.logs).toEqual([reply.message]);
      expect(reply.text).not.toContain('203.0.113.7');
    });
  });
});

test.each(['{}', '[]', '0', '""'])('a million rows of %s are refused unparsed', async (row) => {
  const body = `{"statusCode":0,"data":[${Array(1e6).fill(row)}]}`;
  const parse = jest.spyOn(JSON, 'parse');
  const reply = await readBody('A', body);
  const longestParsed = Math.max(...parse.mock.calls.map(([text]) => text.length));
  parse.mockRestore();

  expect(reply).toMatchObject({ http: 502, message: 'CGV sent more than 5000 rows.' });
  expect(longestParsed).toBeLessThan(1e6);
});

test('brackets, commas and quotes in a text do not count as rows', async () => {
  const reply = await readDay('A', [{ raw: { notice: '\\"{[,'.repeat(MAX_ROWS) } }]);
  expect(reply).toMatchObject({ status: 'ok', showings: [{ filmId: '501' }] });
});
