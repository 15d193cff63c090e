import { CHAINS } from '@cinema/showtimes';

import { createDayPages, MAX_KEPT_BYTES } from '../live/pages';
import { pack } from '../packedReply';
import { inventCinemasReply, inventShowingsReply } from '../testing/inventedReplies';
import {
  answerPlainly,
  answerStatus,
  MINUTE,
  MORNING,
  pick,
  SECOND,
  startReaders,
  waitUntil,
} from './harness';

const DAY = 24 * 60 * MINUTE;

/** Gives these answers in turn, and the last from then on. */
function inTurn(...answers) {
  return (...asked) => (answers.length > 1 ? answers.shift() : answers[0])(...asked);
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

  test('lets the day least recently asked for go when it is full', () => {
    const days = createDayPages(() => MORNING);
    const open = (branch) => days.open(branch, '2027-01-09');
    for (const branch of ['1', '2', '1', '3']) {
      const copy = { gzip: { length: MAX_KEPT_BYTES * 0.4 } };
      days.weigh(Object.assign(open(branch), { copy, goodCopy: copy }), '2027-01-09');
    }
    expect(['1', '2', '3'].filter((branch) => open(branch).copy)).toEqual(['1', '3']);
  });

  test('holds no more bytes than a reply has', () => {
    const { gzip } = pack('showings', { status: 'ok', fetchedAt: '2027-01-09T00:00:00.000Z', showings: [] });
    expect(gzip.buffer.byteLength).toBe(gzip.length);
  });
});

describe('the last good copy', () => {
  describe.each([
    ['showings', 600 * MINUTE],
    ['cinemas', 30 * DAY],
  ])('of %s', (list, age) => {
    test.each([
      [502, answerStatus(500)],
      [503, answerStatus(403)],
      [504, () => {}],
    ])('comes with a %i, and with the next failure too', async (http, answer) => {
      const deadlineMs = http === 504 ? 1500 : undefined;
      const server = await startReaders({
        [list]: inTurn(answerPlainly, answer, answerStatus(500)),
        deadlineMs,
      });
      const good = await server[list]('B');
      const failed = { status: 'failed', fetchedAt: good.fetchedAt, [list]: good[list] };
      expect(good.status).toBe('ok');

      server.clock.time += age;
      expect(await server[list]('B')).toMatchObject({
        ...failed,
        http,
        headers: { 'cache-control': 'no-store' },
      });
      expect(await server[list]('B')).toMatchObject(failed);
    });
  });

  test.each([
    ['a partial day', () => inventShowingsReply('A', [{ film: '502' }, { title: '' }]), ['502']],
    ['an unreadable day', () => '{', []],
  ])('is not replaced by %s', async (_, answer, films) => {
    const server = await startReaders({ showings: inTurn(answerPlainly, answer, answerStatus(503)) });
    const { fetchedAt, showings } = await server.showings('A');
    server.clock.time += MINUTE;
    const partial = await server.showings('A');
    expect([partial.status, pick(partial.showings, 'filmId')]).toEqual(['partial', films]);
    server.clock.time += MINUTE;
    expect(await server.showings('A')).toMatchObject({ status: 'failed', fetchedAt, showings });
  });

  test('is kept until 06:00 the next morning', async () => {
    const server = await startReaders({ showings: inTurn(answerPlainly, answerStatus(503)) });
    await server.showings('A');
    server.clock.time = Date.parse('2027-01-10T05:59+09:00');
    expect((await server.showings('A')).showings).toHaveLength(1);
    server.clock.time += MINUTE;
    expect(await server.showings('A')).toMatchObject({ status: 'failed', showings: [] });
  });
});

describe.each(CHAINS)('the cinema list of chain %s', (chain) => {
  const listing =
    (...rows) =>
    () =>
      inventCinemasReply(chain, rows);

  test('makes a made-up branch a 400 that never reaches the chain', async () => {
    const server = await startReaders();
    for (const branch of ['9001', '9002']) {
      expect(await server.showings(chain, { branch })).toMatchObject({
        http: 400,
        message: expect.stringContaining(`lists no cinema ${chain}:${branch}`),
      });
    }
    expect([server.seen.cinemas.length, server.seen.showings.length]).toEqual([1, 0]);
  });

  test('calls no branch made up until it has been read whole', async () => {
    const server = await startReaders({ cinemas: listing({}, { branch: '7002', name: null }) });
    expect(await server.showings(chain, { branch: '7002' })).toMatchObject({
      status: 'partial',
      showings: [],
    });
    expect(server.seen.showings).toEqual([]);
  });

  test.each([
    ['partial', listing({ branch: '7002' }, { name: null }), ['7001', '7002']],
    ['empty', listing(), ['7001']],
    ['unreadable', () => '{', ['7001']],
  ])('loses no branch when it is %s, but does when it is whole', async (_, answer, branches) => {
    const server = await startReaders({ cinemas: inTurn(listing({}), answer, listing({ branch: '7002' })) });
    await server.cinemas(chain);
    server.clock.time += DAY;
    const { status, cinemas } = await server.cinemas(chain);
    expect([status, pick(cinemas, 'branchCode')]).toEqual(['partial', branches]);
    expect((await server.showings(chain)).status).toBe('ok');

    server.clock.time += MINUTE;
    expect(await server.cinemas(chain)).toMatchObject({ status: 'ok', cinemas: [{ branchCode: '7002' }] });
    expect((await server.showings(chain)).http).toBe(400);
  });

  test('fails showings only while it has never been read', async () => {
    const server = await startReaders({
      cinemas: inTurn(answerStatus(500), answerPlainly, answerStatus(500)),
    });
    expect((await server.showings(chain)).http).toBe(502);
    server.clock.time += MINUTE;
    expect((await server.showings(chain)).http).toBe(200);
    server.clock.time += DAY;
    expect((await server.cinemas(chain)).http).toBe(502);
    expect((await server.showings(chain)).http).toBe(200);
  });
});
