import { answerPlainly, answerStatus, MINUTE, MORNING, pick, SECOND, startReaders } from './harness';

const ERROR_PAGE = '<html><p style="display:block">점검 중에는 이용이 제한됩니다. 팝업 차단을 풀어 주세요.';
const reset = (_, response) => void response.socket.resetAndDestroy();

/** `faults` holds the answers of the branches that fail, and may be changed. */
async function startWithFaults(faults) {
  const showings = (request, response) => (faults[request.branch] ?? answerPlainly)(request, response);
  const server = await startReaders({ showings });
  async function askInTurn(...branches) {
    const statuses = [];
    for (const branch of branches) statuses.push((await server.showings('C', { branch })).http);
    return statuses;
  }
  return { ...server, askInTurn };
}

test.each([
  ['403', 60, 'forbidden', answerStatus(403)],
  ['a block page', 60, 'forbidden', () => '<h1>Sorry, you have been blocked</h1>'],
  ['a Korean block page', 60, 'forbidden', () => '<p>비정상적으로 접속하여 이용할 수 없어요</p>'],
  ['an overload text', 60, undefined, () => 'Workload is so high'],
  ['an overload text with a 503', 60, undefined, answerStatus(503, {}, 'Workload is so high')],
  ['429 with seconds', 300, undefined, answerStatus(429, { 'Retry-After': '300' })],
  ['429 with nonsense', 60, undefined, answerStatus(429, { 'Retry-After': 'later' })],
  ['429 with years', 86_400, undefined, answerStatus(429, { 'Retry-After': '99999999' })],
])('%s rests the chain for %i s, with the reason %j', async (_, seconds, reason, answer) => {
  const server = await startWithFaults({ 7001: answer });
  async function ask(branch) {
    const reply = await server.showings('C', { branch });
    return [reply.http, reply.reason, reply.headers['retry-after']];
  }
  expect(await ask('7001')).toEqual([503, reason, String(seconds)]);

  server.clock.time += (seconds - 1) * SECOND;
  expect(await ask('7002')).toEqual([503, reason, '1']);
  expect(server.seen.showings).toHaveLength(1);
  expect((await server.showings('A', { branch: '7002' })).status).toBe('ok');

  server.clock.time += SECOND;
  expect(await ask('7002')).toEqual([200, undefined, undefined]);
});

test.each([
  ['503', 60, answerStatus(503)],
  [
    '503 with a date',
    120,
    answerStatus(503, { 'Retry-After': new Date(MORNING + 2 * MINUTE).toUTCString() }),
  ],
  ['500', 60, answerStatus(500)],
  ['an error page', 60, () => ERROR_PAGE],
])('%s rests only that branch, for %i s', async (_, seconds, answer) => {
  const server = await startWithFaults({ 7001: jest.fn(answerPlainly).mockImplementationOnce(answer) });
  const { status, reason } = await server.showings('C');
  expect([status, reason]).toEqual(['failed', undefined]);

  server.clock.time += (seconds - 1) * SECOND;
  expect(await server.askInTurn(7002)).toEqual([200]);
  expect(await server.showings('C', { date: '2027-01-10' })).toMatchObject({
    http: 503,
    headers: { 'retry-after': '1', 'access-control-expose-headers': 'Retry-After' },
  });
  expect(pick(server.seen.showings, 'branch')).toEqual(['7001', '7002']);

  server.clock.time += SECOND;
  expect(await server.askInTurn(7001)).toEqual([200]);
});

test.each([
  [503, answerStatus(503)],
  [502, reset],
])('a second branch that fails next with a %i rests the chain, each time', async (http, answer) => {
  const faults = {};
  const server = await startWithFaults(faults);
  for (let outage = 0; outage < 2; outage++) {
    faults[7001] = faults[7002] = answer;
    expect(await server.askInTurn(7001, 7002, 7003)).toEqual([http, http, 503]);
    faults[7001] = faults[7002] = undefined;
    server.clock.time += MINUTE;
    expect(await server.askInTurn(7001, 7002, 7003)).toEqual([200, 200, 200]);
    server.clock.time += MINUTE;
  }
});

test('branches that stay broken while the chain answers for others never rest it', async () => {
  const server = await startWithFaults({ 7001: answerStatus(503), 7002: answerStatus(503) });
  expect(await server.askInTurn(7001, 7003, 7002, 7004)).toEqual([503, 200, 503, 200]);
  server.clock.time += MINUTE;
  expect(await server.askInTurn(7001, 7002, 7005)).toEqual([503, 503, 200]);
});

test('nor do single days that stay broken at branches that answer', async () => {
  const answer = (request, response) =>
    (request.date === '2027-01-09' ? answerStatus(503) : answerPlainly)(request, response);
  const server = await startWithFaults({ 7001: answer, 7002: answer });
  await server.askInTurn(7001, 7003, 7002);
  server.clock.time += MINUTE;
  for (const branch of ['7001', '7002']) await server.showings('C', { branch, date: '2027-01-10' });
  expect(await server.askInTurn(7001, 7002, 7004)).toEqual([503, 503, 200]);
});

test.each([
  ['a broken connection', 502, reset],
  ['a reported error', 502, () => '{"statCd":-1}'],
  ['an unreadable reply', 200, () => '{'],
])('after %s a retry asks again, and a second one rests that day alone', async (_, http, answer) => {
  const faults = { 7001: answer };
  const server = await startWithFaults(faults);
  expect(await server.askInTurn(7001, 7001, 7001)).toEqual([http, http, 503]);
  expect(server.seen.showings).toHaveLength(2);

  faults[7001] = undefined;
  expect((await server.showings('C', { date: '2027-01-10' })).status).toBe('ok');
  server.clock.time += MINUTE;
  expect((await server.showings('C')).status).toBe('ok');
});
