// At the real rate of a request a second, on a simulated clock.

import { ChainFailure } from '../errors';
import { MAX_WAITING } from '../live/readQueue';
import { createSimulatedBackend } from '../testing/simulatedBackend';
import { answerPlainly, BRANCHES, MINUTE, MORNING, pick, SECOND } from './harness';

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers({ now: MORNING, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** CGV's list has been read, and so have the `kept` branches, at least `age` ago. */
async function startWithCopies(kept = [], age = MINUTE, answer = answerPlainly) {
  const sent = [];
  const backend = createSimulatedBackend((asked) => (sent.push(asked), answer(asked)));
  async function ask(branch, chain = 'A') {
    const askedAt = Date.now();
    const response = await backend.request(
      `/chains/${chain}/showings?cinemaId=${chain}:${branch}&date=2027-01-09`,
    );
    const waited = Date.now() - askedAt;
    const { status, fetchedAt } = await response.json();
    const retryAfter = response.headers.get('Retry-After');
    return { http: response.status, status, waited, retryAfter, isNew: Date.parse(fetchedAt) > askedAt };
  }
  async function askAll(branches) {
    const replies = branches.map((branch) => ask(branch));
    await pass(25 * SECOND);
    return Promise.all(replies);
  }

  await askAll(['0', ...kept]);
  await pass(age);
  sent.length = 0;
  return { ask, askAll, sent };
}

test('sends a request a second, and reads later for the callers that it had to turn away', async () => {
  const server = await startWithCopies();
  const replies = await server.askAll(BRANCHES);

  expect(replies).toMatchObject(
    BRANCHES.map((_, place) =>
      place <= MAX_WAITING
        ? { status: 'ok', waited: place * SECOND + 300 }
        : { http: 503, waited: 0, retryAfter: '10' },
    ),
  );
  expect(server.sent.map(({ sentAt }) => sentAt - server.sent[0].sentAt)).toEqual(
    BRANCHES.map((_, place) => place * SECOND),
  );
  expect(await server.ask(BRANCHES.at(-1))).toMatchObject({ status: 'ok', waited: 0 });
});

test('reads nothing that no one has asked for since its last read', async () => {
  const server = await startWithCopies(BRANCHES, 0);
  await pass(60 * MINUTE);
  expect(server.sent).toEqual([]);
});

test('a busy chain does not hold up another', async () => {
  const server = await startWithCopies();
  const [, other] = await Promise.all([server.askAll(BRANCHES), server.ask('7001', 'C')]);
  expect(other).toMatchObject({ status: 'ok', waited: 1300 });
});

test('made-up branches take no turn from real ones', async () => {
  const server = await startWithCopies();
  const replies = await server.askAll([...BRANCHES.map((branch) => `9${branch}`), '7001']);
  expect(replies.at(-1)).toMatchObject({ status: 'ok', waited: 300 });
});

test('callers wait for a new read while the line is short, and then get the copy as it was', async () => {
  const server = await startWithCopies(BRANCHES);
  expect(await server.askAll(BRANCHES.slice(0, 4))).toMatchObject([
    { isNew: true, waited: 300 },
    { isNew: true, waited: 1300 },
    { isNew: true, waited: 2300 },
    { http: 200, status: 'ok', isNew: false, waited: 0 },
  ]);
});

test('callers with no copy go first, and one who has a copy does not wait long for them', async () => {
  const server = await startWithCopies(['7001', '7002']);
  const replies = await server.askAll(['7001', '7002', '7003', '7004', '7005']);
  expect(pick(server.sent, 'branch')).toEqual(['7001', '7003', '7004', '7005', '7002']);
  expect(replies[1]).toMatchObject({ status: 'ok', isNew: false, waited: 2500 });
});

test.each([
  [200, { isNew: true, waited: 800 }],
  [1500, { isNew: false, waited: 0 }],
])('beside a recent copy with %i callers, the one caller of a stale copy gets %j', async (callers, reply) => {
  const server = await startWithCopies(['7020'], 10 * MINUTE);
  const recent = BRANCHES.slice(0, 6);
  await server.askAll([...recent, ...Array(callers).fill(recent.at(-1))]);
  await pass(2 * MINUTE);

  recent.forEach((branch) => server.ask(branch));
  await pass(2500);
  expect(await server.askAll(['7020'])).toMatchObject([reply]);
});

test('copies are refreshed by the root of their demand times their age', async () => {
  const inLine = ['7001', '7002', '7003'];
  const server = await startWithCopies([...inLine, '7004'], 3 * MINUTE);
  await server.askAll(['7005', '7006']);
  await pass(MINUTE);

  // 7004 is over three times as old as the others, which have 5 and 20 times its demand.
  await server.askAll([...inLine, ...Array(9).fill('7005'), '7004', ...Array(39).fill('7006')]);
  expect(pick(server.sent, 'branch').slice(-3)).toEqual(['7006', '7004', '7005']);
});

test('a refusal at once answers those who were waiting, and their reads are not sent', async () => {
  const server = await startWithCopies([], MINUTE, (asked) => {
    if (asked.wants === 'cinemas') return answerPlainly(asked);
    throw new ChainFailure('A', 'refused', { status: 503, scope: 'chain' });
  });
  expect(await server.askAll(['7001', '7002', '7003'])).toMatchObject(
    Array(3).fill({ http: 503, waited: 300, retryAfter: '60' }),
  );
  expect(server.sent).toHaveLength(1);
});
