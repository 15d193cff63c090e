import { findPlans, hasPlans, prepareDay } from '..';
import { DEFAULT_QUERY, makeShowing } from './days';

/** `show('X 10:00-12:00')` has the id `X 10:00`. */
function show(line, rest = {}) {
  const [filmId, start, end] = line.split(/[ -]/);
  const minutes = (time) => time.split(':').reduce((hour, minute) => hour * 60 + Number(minute));
  return makeShowing(filmId, minutes(start), minutes(end), { id: `${filmId} ${start}`, ...rest });
}
const timetable = (...rows) => prepareDay(rows.map((row) => (typeof row === 'string' ? show(row) : row)));
const ask = (settings) => ({ ...DEFAULT_QUERY, ...settings });
const find = (day, settings) => findPlans(day, ask(settings));
const plans = (day, settings) => find(day, settings).combinations.map((plan) => plan.showingIds.join(', '));

describe('sequences', () => {
  test('a gap equal to the break is enough, and a minute less is not', () => {
    const day = timetable('X 10:00-12:00', 'Y 12:09-14:00', 'Y 12:10-14:00');
    expect(plans(day, { breakMin: 10 })).toEqual(['X 10:00, Y 12:10']);
  });

  test('a 24:20 start follows a 22:00 film', () => {
    const day = timetable('Y 24:20-26:00', 'X 22:00-24:05');
    expect(find(day).combinations).toEqual([
      {
        showingIds: ['X 22:00', 'Y 24:20'],
        filmCount: 2,
        totalWaitMin: 15,
        firstStart: '2027-01-09T22:00',
        lastEnd: '2027-01-10T02:00',
      },
    ]);
  });

  test('31 December runs into the new year', () => {
    const date = '2027-12-31';
    const day = timetable(show('X 21:30-23:50', { date }), show('Y 24:10-26:00', { date }));
    expect(find(day).combinations).toMatchObject([{ totalWaitMin: 20, lastEnd: '2028-01-01T02:00' }]);
  });

  test('one film in two formats is seen once', () => {
    const day = timetable('X 10:00-12:00', show('X 12:30-14:30', { format: 'IMAX' }), 'Y 15:00-17:00');
    expect(plans(day)).toEqual(['X 12:30, Y 15:00', 'X 10:00, Y 15:00']);
  });

  test('a plan that can be extended is listed only at the maximum of films', () => {
    const day = timetable('X 10:00-12:00', 'Y 12:10-14:00', 'Z 14:20-16:00');
    expect(plans(day, { countFilter: '2' })).toEqual(['Y 12:10, Z 14:20', 'X 10:00, Z 14:20']);
    expect(plans(day, { maxFilms: 2 })).toContain('X 10:00, Y 12:10');
  });

  test('a later showing of a film already seen does not extend a plan', () => {
    const day = timetable('X 10:00-12:00', 'Y 12:10-14:00', 'X 14:20-16:00');
    expect(plans(day)).toEqual(['X 10:00, Y 12:10', 'Y 12:10, X 14:20']);
  });

  test('an empty day has no plans', () => {
    expect(find(timetable())).toEqual({ combinations: [], capped: false, conflictFilmIds: [] });
    expect(hasPlans(timetable(), ask())).toBe(false);
  });
});

test.each([
  [{ timeFrom: 600, timeTo: 600 }, true],
  [{ timeFrom: 601 }, false],
  [{ timeTo: 599 }, false],
  [{ notBefore: 600 }, true],
  [{ notBefore: 600.5 }, false],
  [{ excludeSoldOut: true }, false],
  [{ dayPassOnly: true }, false],
  [{ excludedFilmIds: ['X'] }, false],
])('a sold-out 10:00 showing of unknown pass eligibility under %j is allowed: %s', (settings, isAllowed) => {
  const day = timetable(show('X 10:00-12:00', { soldOut: true }), 'Y 11:00-13:00');
  const { conflictFilmIds } = findPlans(day, ask({ ...settings, mustFilmIds: ['X'] }));
  expect(conflictFilmIds).toEqual(isAllowed ? [] : ['X']);
});

describe('order', () => {
  const day = timetable('A 10:00-11:00', 'B 10:00-11:50', 'C 11:10-11:50', 'D 12:00-14:00', 'E 12:00-13:00');
  const withoutE = { excludedFilmIds: ['E'] };
  const ACD = 'A 10:00, C 11:10, D 12:00';
  const [AD, BD, CD] = ['A 10:00, D 12:00', 'B 10:00, D 12:00', 'C 11:10, D 12:00'];

  test.each([
    ['mostFilms', [ACD, BD, CD, AD]],
    ['leastWait', [BD, CD, ACD, AD]],
    ['earliestStart', [BD, ACD, AD, CD]],
    ['earliestEnd', [BD, CD, ACD, AD]],
  ])('%s breaks ties by waiting', (sort, expected) => {
    expect(plans(day, { ...withoutE, sort })).toEqual(expected);
  });

  test('earliestEnd puts the end before the wait', () => {
    expect(plans(day, { sort: 'earliestEnd' }).slice(3, 5)).toEqual(['A 10:00, E 12:00', BD]);
  });

  test.each(['leastWait', 'earliestStart', 'earliestEnd'])('%s prefers more films at equal waits', (sort) => {
    const tied = timetable('A 10:00-11:00', 'B 10:00-11:40', 'C 11:10-11:50', 'D 12:00-14:00');
    expect(plans(tied, { sort }).filter((plan) => plan === ACD || plan === BD)).toEqual([ACD, BD]);
  });
});

describe('the cap', () => {
  const copies = (line, count) => Array.from({ length: count }, (_, i) => show(line, { id: line + i }));

  test.each([
    [20, 25, false],
    [3, 167, true],
  ])('%i × %i plans give 500, capped: %s', (early, late, capped) => {
    const result = find(timetable(...copies('X 10:00-12:00', early), ...copies('Y 13:00-15:00', late)));
    expect(result.combinations).toHaveLength(500);
    expect(result.capped).toBe(capped);
  });

  test('the best plan leads although thousands start before it', () => {
    const day = timetable(
      ...copies('X 09:00-11:00', 60),
      ...copies('Y 13:00-15:00', 60),
      'Z 14:00-16:00',
      'W 16:10-18:00',
    );
    expect(plans(day, { sort: 'leastWait' })[0]).toBe('Z 14:00, W 16:10');
  });
});

describe('must films', () => {
  const day = timetable('X 10:00-12:00', 'Y 11:00-13:00', 'Z 14:00-16:00', 'W 17:00-19:00');

  test('a film marked twice counts once', () => {
    expect(plans(day, { mustFilmIds: ['Y', 'Y', 'Z'], maxFilms: 2 })).toEqual(['Y 11:00, Z 14:00']);
  });

  test.each([
    ['two overlap', { mustFilmIds: ['Z', 'X', 'W', 'Y'] }, ['X', 'Y']],
    ['one is not showing', { mustFilmIds: ['X', 'gone'] }, ['gone']],
    ['one is also excluded', { mustFilmIds: ['X', 'Z'], excludedFilmIds: ['Z'] }, ['Z']],
    ['there are too many', { mustFilmIds: ['X', 'Z', 'W'], maxFilms: 2 }, ['X', 'Z', 'W']],
    ['one merely has no partner', { mustFilmIds: ['X'], timeTo: 700 }, []],
  ])('the conflict when %s', (_, settings, conflictFilmIds) => {
    expect(find(day, settings)).toEqual({ combinations: [], capped: false, conflictFilmIds });
  });

  test('three conflict although any two fit', () => {
    const twoSlots = timetable(
      ...['X', 'Y', 'Z'].flatMap((id) => [`${id} 10:00-12:00`, `${id} 13:00-15:00`]),
    );
    expect(find(twoSlots, { mustFilmIds: ['X', 'Y', 'Z'] }).conflictFilmIds).toEqual(['X', 'Y', 'Z']);
  });
});
