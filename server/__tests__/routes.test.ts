import { gunzipSync } from 'node:zlib';

import { cinemasReplySchema, showingsReplySchema } from '@cinema/showtimes';
import { request } from 'undici';

import { startServer } from '../startServer';
import { inventCinemasReply } from '../testing/inventedReplies';
import { closeAfterTest, createClient, get, MORNING, startReaders, waitUntil } from './harness';

const EMPTY_DAY = { status: 'ok', fetchedAt: '2027-01-09T00:00:00.000Z', showings: [] };

async function startWithSource(readShowings) {
  const server = await startServer({ source: { readShowings }, now: () => MORNING, log: () => {} });
  return { ...createClient(closeAfterTest(server).url), close: server.close };
}

test.each([
  ['D/showings?cinemaId=D:1&date=2027-01-09', /chain must be A/],
  ['A/showings?date=2027-01-09', /cinemaId must be/],
  ['A/showings?cinemaId=7001&date=2027-01-09', /cinemaId must be/],
  ['A/showings?cinemaId=B:7001&date=2027-01-09', /cinemaId must be/],
  ['A/showings?cinemaId=A:1%26siteNo%3D2&date=2027-01-09', /cinemaId must be/],
  ['A/showings?cinemaId=A:no_such&date=2027-01-09', /not an id that CGV uses/],
  ['B/showings?cinemaId=B:sample-1&date=2027-01-09', /sample cinema/],
  ['A/showings?cinemaId=A:7001', /YYYY-MM-DD/],
  ['A/showings?cinemaId=A:7001&date=09/01/2027', /YYYY-MM-DD/],
  ['A/showings?cinemaId=A:7001&date=2027-01-32', /YYYY-MM-DD/],
  ['A/showings?cinemaId=A:7001&date=2027-01-07', /from 2027-01-08 to 2027-01-23/],
  ['A/showings?cinemaId=A:7001&date=2027-01-24', /from 2027-01-08 to 2027-01-23/],
])('%s is a 400 that asks no chain', async (path, message) => {
  const server = await startReaders();
  expect(await server.getReply(`/chains/${path}`, showingsReplySchema)).toMatchObject({
    http: 400,
    status: 'failed',
    message: expect.stringMatching(message),
  });
  expect(server.seen).toEqual({ showings: [], cinemas: [] });
});

test('the cinemas of an unknown chain are a 400', async () => {
  const server = await startReaders();
  expect(await server.getReply('/chains/cgv/cinemas', cinemasReplySchema)).toMatchObject({ http: 400 });
});

test("the range of dates moves at Seoul's midnight", async () => {
  const server = await startReaders({ time: Date.parse('2027-01-09T14:59:59Z') });
  const ask = async (date) => (await server.showings('A', { date })).http;
  expect([await ask('2027-01-08'), await ask('2027-01-23'), await ask('2027-01-24')]).toEqual([
    200, 200, 400,
  ]);
  server.clock.time += 1000;
  expect([await ask('2027-01-08'), await ask('2027-01-24')]).toEqual([400, 200]);
});

test('spaces, letter case and full-width digits give the same reply from the same read', async () => {
  const server = await startReaders({ cinemas: () => inventCinemasReply('A', [{ branch: 'P013' }]) });
  const clean = await server.showings('A', { branch: 'P013' });
  const query = new URLSearchParams({ cinemaId: ' a : p０13 ', date: ' 2027-01-09\n' });
  expect((await get(`${server.url}/chains/a/showings?${query}`)).text).toBe(clean.text);
  expect(server.seen.showings).toHaveLength(1);
});

test('compresses for a client that accepts gzip, and for no other', async () => {
  const url = `${(await startReaders()).url}/chains/A/showings?cinemaId=A:7001&date=2027-01-09`;
  const plain = await get(url, { 'Accept-Encoding': 'gzip;q=0' });
  const zipped = await get(url, { 'Accept-Encoding': 'br, gzip' });
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(zipped.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(gunzipSync(zipped.bytes).toString()).toBe(plain.text);
});

test('any web page may read replies and errors, and its preflight passes', async () => {
  const server = await startReaders();
  const preflight = await request(`${server.url}/chains/A/cinemas`, { method: 'OPTIONS' });
  expect(preflight.statusCode).toBe(204);
  for (const { headers } of [preflight, await server.cinemas('A'), await server.cinemas('D')]) {
    expect(headers['access-control-allow-origin']).toBe('*');
  }
});

test('the health route answers without asking a chain', async () => {
  const server = await startReaders();
  expect(await get(`${server.url}/health`)).toMatchObject({ http: 200, text: '{"status":"ok"}' });
  expect(server.seen).toEqual({ showings: [], cinemas: [] });
});

test.each([
  ['throws', () => Promise.reject(new Error('secret detail'))],
  ['breaks the schema', async () => ({ ...EMPTY_DAY, showings: [{ id: 'half a showing' }] })],
])("a source that %s is failed with the chain's name", async (_, readShowings) => {
  const server = await startWithSource(readShowings);
  expect(await server.showings('B')).toMatchObject({ http: 502, message: 'Lotte Cinema could not be read.' });
});

test('closing lets a request under way finish, and takes no new one', async () => {
  let release;
  const server = await startWithSource(() => new Promise((resolve) => (release = resolve)));
  const underWay = server.showings('A');
  await waitUntil(() => release);

  const closed = server.close();
  await expect(get(`${server.url}/health`)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  release(EMPTY_DAY);
  expect((await underWay).status).toBe('ok');
  await closed;
});
