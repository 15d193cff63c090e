import { CHAINS } from '@cinema/showtimes';

import { MAX_WAITING } from '../live/chainClient';
import { createReplyCache } from '../live/replyCache';
import { inventCinemasReply } from '../testing/inventedReplies';
import { answerPlainly, answerStatus, MORNING, startReaders, waitUntil } from './harness';

const SECOND = 1000;

/** Answers the first request one way and the rest plainly. */
function firstThenPlainly(answer) {
  return jest.fn(answerPlainly).mockImplementationOnce(answer);
}

describe('the cache', () => {
  test.each(CHAINS)('500 concurrent requests for one day at chain %s make one read', async (chain) => {
    let callers = 0;
    const server = await startReaders({
      deadlineMs: 50 * SECOND,

      // Each request looks at the clock as it arrives, so the chain can hold its answer until all have.
      now: () => (callers++, MORNING),
      showings: (request, response) =>
        void waitUntil(() => callers >= 500).then(() => response.end(answerPlainly(request))),
    });
    const replies = await Promise.all(Array.from({ length: 500 }, () => server.showings(chain)));

    expect(replies.filter(({ showings }) => showings.length === 1)).toHaveLength(500);
    expect(server.seen.showings).toHaveLength(1);
  });

  test.each([
    ['showings', 60],
    ['cinemas', 86_400],
  ])('keeps %s for %i s, and tells other caches how much of that is left', async (list, seconds) => {
    const server = await startReaders();
    const first = await server[list]('A');
    expect(first.headers['cache-control']).toBe(`public, max-age=${seconds}`);

    server.clock.time += (seconds - 5) * SECOND;
    expect(await server[list]('A')).toMatchObject({
      fetchedAt: first.fetchedAt,
      headers: { 'cache-control': 'public, max-age=5' },
    });
    expect(server.seen[list]).toHaveLength(1);

    server.clock.time += 5 * SECOND;
    expect((await server[list]('A')).fetchedAt).toBe(new Date(server.clock.time).toISOString());
    expect(server.seen[list]).toHaveLength(2);
  });

  test.each([
    ['a failure', answerStatus(500)],
    ['an unreadable reply', () => '{'],
  ])('does not keep %s, so a retry asks again', async (_, answer) => {
    const server = await startReaders({ showings: firstThenPlainly(answer) });
    expect((await server.showings('A')).headers['cache-control']).toBe('no-store');
    expect((await server.showings('A')).status).toBe('ok');
  });

  test.each([[[{}, { name: null }]], [[]]])(
    'keeps the doubtful cinema list %j for a minute only',
    async (rows) => {
      const server = await startReaders({ cinemas: () => inventCinemasReply('C', rows) });
      expect((await server.cinemas('C')).headers['cache-control']).toBe('public, max-age=60');
    },
  );

  test.each([
    ['replies', 1000, 1],
    ['records', 50, 2000],
  ])('lets the oldest go when it holds too many %s', async (_, replies, records) => {
    const cache = createReplyCache(
      () => 0,
      () => records,
    );
    const read = jest.fn(async () => ({ expiresAt: 1 }));
    for (let key = 1; key <= replies; key++) await cache(String(key), read);

    await cache(String(replies), read);
    expect(read).toHaveBeenCalledTimes(replies);
    await cache('1', read);
    expect(read).toHaveBeenCalledTimes(replies + 1);
  });
});

describe('the queue', () => {
  test('holds back what is over the rate, turns away what is over its bound, and spares other chains', async () => {
    const server = await startReaders({ requestsPerSecond: 1 / 3600, deadlineMs: 2000 });
    await server.showings('A');
    const replies = Array.from({ length: MAX_WAITING + 3 }, (_, index) =>
      server.showings('A', { branch: 8000 + index }),
    );

    expect(await Promise.race(replies)).toMatchObject({
      http: 503,
      message: expect.stringMatching(/^CGV .*waiting/),
    });
    expect((await server.showings('A')).status).toBe('ok');
    expect((await server.cinemas('C')).status).toBe('ok');
    const statuses = (await Promise.all(replies)).map(({ http }) => http);
    expect(statuses.sort()).toEqual([...Array(3).fill(503), ...Array(MAX_WAITING).fill(504)]);
    expect(server.seen.showings.map(({ chain }) => chain)).toEqual(['A']);
  });

  test('sends what has waited its turn', async () => {
    const server = await startReaders({ requestsPerSecond: 50 });
    const replies = await Promise.all(['1', '2', '3'].map((branch) => server.showings('A', { branch })));
    expect(replies.map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
  });

  test('a chain that hangs does not hold up another', async () => {
    let release;
    const server = await startReaders({
      showings: firstThenPlainly((request, response) => {
        release = () => response.end(answerPlainly(request));
      }),
    });
    const slow = server.showings('A');
    await waitUntil(() => release);

    expect((await server.showings('B')).status).toBe('ok');
    expect((await server.showings('C')).status).toBe('ok');
    release();
    expect((await slow).status).toBe('ok');
  });
});

describe('the rest after a refusal', () => {
  test.each([
    ['403', 60, answerStatus(403)],
    ['an overload text', 60, () => 'Workload is so high'],
    ['429 with seconds', 300, answerStatus(429, { 'Retry-After': '300' })],
    [
      '503 with a date',
      120,
      answerStatus(503, { 'Retry-After': new Date(MORNING + 120 * SECOND).toUTCString() }),
    ],
    ['429 with nonsense', 60, answerStatus(429, { 'Retry-After': 'later' })],
    ['429 with years', 86_400, answerStatus(429, { 'Retry-After': '99999999' })],
  ])('%s leaves that chain alone for %i s', async (_, seconds, answer) => {
    const server = await startReaders({ showings: firstThenPlainly(answer) });
    await server.showings('C');

    server.clock.time += (seconds - 1) * SECOND;
    const resting = { http: 503, message: 'Megabox refused a recent request; try again in 1 s.' };
    expect(await server.showings('C')).toMatchObject(resting);
    expect(server.seen.showings).toHaveLength(1);
    expect((await server.showings('A')).status).toBe('ok');

    server.clock.time += SECOND;
    expect((await server.showings('C')).status).toBe('ok');
  });

  test('also stops the requests that were already waiting', async () => {
    const server = await startReaders({ requestsPerSecond: 1, showings: answerStatus(429) });
    const replies = await Promise.all(['1', '2'].map((branch) => server.showings('A', { branch })));
    expect(replies.map(({ http }) => http)).toEqual([503, 503]);
    expect(server.seen.showings).toHaveLength(1);
  });
});
