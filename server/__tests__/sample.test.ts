import { CHAINS, isSampleCinema, REGIONS } from '@cinema/showtimes';

import { startServer } from '../startServer';
import { closeAfterTest, createClient, MORNING } from './harness';

async function startSample() {
  return createClient(closeAfterTest(await startServer({ source: 'sample', now: () => MORNING })).url);
}

const distinct = (records, key) => new Set(records.map((record) => record[key]));

describe.each(CHAINS)('chain %s', (chain) => {
  test('has marked cinemas in all six regions, which no cache may keep', async () => {
    const { cinemas, headers } = await (await startSample()).cinemas(chain);
    expect(cinemas.every((cinema) => isSampleCinema(cinema) && cinema.nameEn)).toBe(true);
    expect(distinct(cinemas, 'region')).toEqual(new Set(REGIONS.map(({ ko }) => ko)));
    expect(headers['cache-control']).toBe('no-store');
  });

  test('every cinema has each kind of showing, and no screen shows two films at once', async () => {
    const server = await startSample();
    for (const { branchCode } of (await server.cinemas(chain)).cinemas) {
      const { showings, headers } = await server.showings(chain, { branch: branchCode });
      const hit = showings.filter(({ filmId }) => filmId === 'sample-film-1');
      const cartoon = showings.filter(({ filmId }) => filmId === 'sample-film-3');
      const overlaps = showings.filter((a) =>
        showings.some((b) => a !== b && a.screen === b.screen && a.start <= b.start && b.start < a.end),
      );

      expect(headers['cache-control']).toBe('no-store');
      expect(overlaps).toEqual([]);
      expect(showings.some(({ soldOut }) => soldOut)).toBe(true);
      expect(showings.some(({ seatsLeft }) => seatsLeft === null)).toBe(true);
      expect(showings.some(({ seatsLeft }) => seatsLeft > 0 && seatsLeft < 10)).toBe(true);
      expect(showings.some(({ start }) => start.startsWith('2027-01-10'))).toBe(true);
      expect(showings.some(({ filmTitle }) => filmTitle.length > 30)).toBe(true);
      expect(distinct(hit, 'specialHall')).toEqual(new Set([true, undefined]));
      expect(cartoon.map(({ formatEn }) => formatEn).join()).toMatch(/(?=.*Dubbed)(?=.*Subtitled)/);
      expect([...distinct(showings, 'formatEn')]).toContain('2D Stage Greeting');
      for (const { format, formatEn = format, screen, screenEn = screen } of showings) {
        expect(formatEn + screenEn.replace(/^\d+관$/, '')).toMatch(/^[ -~]+$/);
      }
      expect(distinct(showings, 'dayPassEligible')).toEqual(
        new Set(chain === 'A' ? [true, false, null] : [null]),
      );
    }
  });
});

test.each([
  ['A', 'Riverside', 20],
  ['B', 'Old Town', 8],
  ['C', 'Harbour', 4],
])('%s:sample-1 is %s, with %i screens of seven or eight showings', async (chain, nameEn, screens) => {
  const server = await startSample();
  const { showings } = await server.showings(chain, { branch: 'sample-1' });
  expect((await server.cinemas(chain)).cinemas[0]).toMatchObject({ id: `${chain}:sample-1`, nameEn });
  expect(distinct(showings, 'screen').size).toBe(screens);
  expect([7, 8]).toContain(Math.round(showings.length / screens));
});

test('a day is the same on every server and in any letter case, and differs by date', async () => {
  const times = async (query) =>
    (await (await startSample()).showings('B', query)).showings.map(
      ({ start, filmId }) => start.slice(11) + filmId,
    );
  const day = await times({ branch: 'sample-1' });
  expect(await times({ branch: 'SAMPLE-1' })).toEqual(day);
  expect(await times({ branch: 'sample-1', date: '2027-01-10' })).not.toEqual(day);
});

test('a real id is a bad request', async () => {
  expect(await (await startSample()).showings('A', { branch: '0013' })).toMatchObject({
    http: 400,
    showings: [],
  });
});
