import { CHAINS } from '@cinema/showtimes';

import { pick, readDay } from './harness';

const inHall = (name) => ({ scnsNm: name, ScreenNameKR: name, theabExpoNm: name });

describe.each(CHAINS)('chain %s', (chain) => {
  const read = async (...rows) => (await readDay(chain, rows)).showings;
  const hall = { screen: 7, left: 140, total: 150, raw: inHall('7관 (Laser)') };
  const section = { screen: 9, left: 9, total: 10, raw: inHall('7관[PREMIUM]') };

  test('a row sent twice counts once, and its seats are unknown if the two disagree', async () => {
    expect(await read({}, {})).toMatchObject([{ seatsLeft: 159, seatsTotal: 193 }]);
    expect(await read({}, { left: 0 })).toMatchObject([{ seatsLeft: null, seatsTotal: 193, soldOut: false }]);
  });

  test.each([7, 9])('a premium section with the screen id %i joins hall 7, in any order', async (screen) => {
    const [alone] = await read(hall);
    const part = { ...section, screen };
    const merged = [{ ...alone, seatsLeft: 149, seatsTotal: 160 }];
    expect(await read(hall, part)).toEqual(merged);
    expect(await read(part, hall, part, hall)).toEqual(merged);
  });

  test.each([
    { raw: inHall('17관[PREMIUM]') },
    { raw: inHall('7관 (별관)') },
    { film: '502' },
    { start: '10:05' },
  ])('a row with %j is no section of that showing', async (other) => {
    expect(pick(await read(hall, { ...section, ...other }), 'seatsLeft')).toEqual([140, 9]);
  });

  test.each([
    [140, null, 140],
    [0, null, null],
    [null, 9, null],
    [0, 9, 9],
    [0, 0, 0],
  ])('%j seats in the hall and %j in its section are %j', async (inMain, inSection, seatsLeft) => {
    expect(await read({ ...hall, left: inMain }, { ...section, left: inSection })).toMatchObject([
      { seatsLeft, soldOut: seatsLeft === 0 },
    ]);
  });

  test.each([
    [500, { seatsLeft: null, seatsTotal: null }],
    [101, { seatsLeft: null, seatsTotal: null }],
    [-1, { seatsLeft: null, seatsTotal: 100 }],
    [100, { seatsLeft: 100, seatsTotal: 100 }],
  ])('%i seats left of 100 is %j', async (left, seats) => {
    expect(await read({ left, total: 100 })).toMatchObject([{ ...seats, soldOut: false }]);
  });

  test.each([
    ['09:00', '29:00'],
    ['10:00', '09:59'],
    ['10:00', '10:01'],
    ['10:00', '10:04'],
    ['10:00', '23:01'],
    ['25:00', '00:30'],
  ])('a slot of %s–%s is unreadable', async (start, end) => {
    expect(await readDay(chain, [{ screen: 1, start, end }, {}])).toMatchObject({
      status: 'partial',
      showings: [{ screen: '3관', runtimeMin: 120 }],
    });
  });

  test.each([
    ['23:00', '07:30', '2027-01-10T07:30'],
    ['23:00', '31:30', '2027-01-10T07:30'],
    ['10:00', '23:00', '2027-01-09T23:00'],
    ['10:00', '10:13', '2027-01-09T10:13'],
    ['10:00', '10:05', '2027-01-09T10:05'],
  ])('a slot of %s–%s passes', async (start, end, stamp) => {
    expect(await readDay(chain, [{ start, end }])).toMatchObject({
      status: 'ok',
      showings: [{ end: stamp }],
    });
  });
});

test('a runtime out of bounds is not believed', async () => {
  const raw = { moviePlayTime: 9999 };
  expect((await readDay('C', [{ raw }])).showings).toMatchObject([{ runtimeMin: 120 }]);
  expect(await readDay('C', [{ raw, end: null }])).toMatchObject({ status: 'partial', showings: [] });
});

test.each([
  ['A', { cntlYn: 'Y' }, null],
  ['B', { IsBookingYN: 'N' }, null],
  ['B', { IsBookingYN: 'J' }, null],
  ['C', { bokdAbleAt: 'N' }, 0],
])('at chain %s, no seats with %j is %j', async (chain, raw, seatsLeft) => {
  const { showings } = await readDay(chain, [{ left: 0, raw }]);
  expect(showings).toMatchObject([{ seatsLeft, soldOut: seatsLeft === 0 }]);
});
