import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { addDays, getSeoulDate } from '@cinema/showtimes';
import { buildSync } from 'esbuild';

import { version } from '../../package.json';
import { inventShowingsReply } from '../testing/inventedReplies';
import { startStandIns } from '../testing/standIns';
import { answerPlainly, answerStatus, closeAfterTest, createClient, get, waitUntil } from './harness';

const INDEX = '<!DOCTYPE html><title>App</title>';
const SCRIPT = '/_expo/static/js/web/index-0a1b.js';
const FONT = '/assets/node_modules/@expo-google-fonts/nunito/Nunito.0a1b.ttf';
const WEB_FILES = { '/index.html': INDEX, [SCRIPT]: 'plan();'.repeat(500), [FONT]: 'glyphs' };

const folder = mkdtempSync(join(tmpdir(), 'cinema-commands-'));
const tomorrow = () => addDays(getSeoulDate(Date.now()), 1);

beforeAll(() => {
  for (const outdir of [folder, join(folder, 'unbuilt')]) {
    const entryPoints = ['cli', 'doctor'].map((name) => join(__dirname, `../${name}.ts`));
    buildSync({ entryPoints, outdir, bundle: true, platform: 'node' });
  }
  for (const [path, content] of Object.entries(WEB_FILES)) {
    mkdirSync(dirname(join(folder, 'web', path)), { recursive: true });
    writeFileSync(join(folder, 'web', path), content);
  }
});
afterAll(() => rmSync(folder, { recursive: true }));

function answerWithLateShow({ chain, wants }) {
  if (wants === 'cinemas') return answerPlainly({ chain, wants });
  return inventShowingsReply(chain, [{ date: tomorrow(), start: '24:50', end: '27:25' }]);
}

/** Runs a bundled command, always with all three chains replaced by stand-ins. */
async function launch(script, args = [], { env = {}, answer = answerWithLateShow } = {}) {
  const { origins } = closeAfterTest(await startStandIns(answer));
  const child = spawn(process.execPath, [join(folder, script), ...args], {
    cwd: tmpdir(),
    env: { CHAIN_A_URL: origins.A, CHAIN_B_URL: `${origins.B}/`, CHAIN_C_URL: origins.C, PORT: '0', ...env },
  });
  const run = { child, output: '', code: undefined, ended: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  child.on('close', (code) => (run.code = code));
  closeAfterTest({ close: () => (child.kill(), run.ended) });
  return run;
}

async function finish(...args) {
  const run = await launch(...args);
  await run.ended;
  return run;
}

async function serve(args, options) {
  const run = await launch('cli.js', args, options);
  await waitUntil(() => run.output.endsWith('\n') || run.code !== undefined);
  expect(run.output).toMatch(/http:\/\/127\.0\.0\.1:[1-9]\d*\n$/);
  return Object.assign(run, createClient(/http:\S+/.exec(run.output)[0]));
}

describe('cinema-schedule-planner', () => {
  test('prints its version and its options', async () => {
    expect(await finish('cli.js', ['--version'])).toMatchObject({ code: 0, output: `${version}\n` });
    expect((await finish('cli.js', ['--help'])).output).toMatch(
      /--sample[^]*--port[^]*8787[^]*--host[^]*--no-web/,
    );
  });

  test('serves the web app from beside itself', async () => {
    const { url } = await serve(['--sample']);
    for (const path of ['/', '/results', '/archive/compare?plans=a.b']) {
      expect(await get(url + path)).toMatchObject({
        http: 200,
        text: INDEX,
        headers: { 'cache-control': 'no-cache' },
      });
    }

    const forever = 'public, max-age=31536000, immutable';
    for (const path of [FONT, FONT.replace('@', '%40')]) {
      expect(await get(url + path)).toMatchObject({ text: 'glyphs', headers: { 'cache-control': forever } });
    }
    const script = await get(url + SCRIPT, { 'Accept-Encoding': 'gzip' });
    expect(script.headers).toMatchObject({ 'cache-control': forever, 'content-encoding': 'gzip' });
    expect(gunzipSync(script.bytes).toString()).toBe(WEB_FILES[SCRIPT]);

    for (const path of [
      '/chains',
      '/chains/A/films',
      '/assets/gone',
      '/_expo/gone.js',
      '/a.ico',
      '/..%2Fcli.js',
    ]) {
      const { http, headers } = await get(url + path);
      expect([path, http, headers['cache-control'] === forever]).toEqual([path, 404, false]);
    }
  });

  test.each(['SIGINT', 'SIGTERM'])('serves the sample alone, and ends cleanly on %s', async (signal) => {
    const server = await serve(['--sample', '--no-web'], { env: { HOST: '' } });
    expect((await server.cinemas('A')).cinemas[0].id).toBe('A:sample-1');
    expect((await get(server.url)).http).toBe(404);
    server.child.kill(signal);
    expect(await server.ended).toEqual([0, null]);
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'reads the chains alike in the zone %s',
    async (TZ) => {
      const server = await serve([], { env: { TZ } });
      const date = tomorrow();
      for (const chain of ['A', 'B', 'C']) {
        expect((await server.showings(chain, { date })).showings).toMatchObject([
          { date, start: `${addDays(date, 1)}T00:50`, end: `${addDays(date, 1)}T03:25` },
        ]);
      }
      expect((await server.showings('A', { date: addDays(date, 14) })).message).toContain(
        `to ${addDays(date, 13)}`,
      );
    },
  );

  test('says when the port is busy', async () => {
    const { port } = new URL((await serve(['--sample'])).url);
    expect(await finish('cli.js', ['--sample', '--port', port])).toMatchObject({
      code: 1,
      output: `error: Port ${port} is already in use. Choose another with --port or PORT.\n`,
    });
  });

  test.each([
    ['cli.js', ['--port', '65536'], {}, 'A port is a whole number'],
    ['cli.js', [], { PORT: 'eighty' }, 'A port is a whole number'],
    ['cli.js', [], { CHAIN_B_URL: 'localhost:1' }, 'CHAIN_B_URL must be an address'],
    ['unbuilt/cli.js', [], {}, 'There is no web app in'],
  ])('%s %j with %j stops with "%s"', async (script, args, env, message) => {
    expect(await finish(script, args, { env })).toMatchObject({
      code: 1,
      output: expect.stringContaining(message),
    });
  });
});

describe('the doctor', () => {
  test('passes when every chain gives its cinemas and a day', async () => {
    const { code, output } = await finish('doctor.js');
    expect(output.match(/^ok .*: (20|1) read\.$/gm)).toHaveLength(6);
    expect(code).toBe(0);
  });

  test('says what did not work, beside what did', async () => {
    const answers = {
      A: answerStatus(403),
      B: answerWithLateShow,
      C: (request) => answerPlainly({ ...request, date: '2020-01-01' }),
    };
    const answer = (request, response) => answers[request.chain](request, response);
    const { code, output } = await finish('doctor.js', [], { answer });
    expect(output.match(/^\w+/gm)).toEqual(['failed', 'failed', 'ok', 'ok', 'ok', 'empty']);
    expect(output).toContain('CGV refused the request (HTTP 403).');
    expect(code).toBe(1);
  });
});
