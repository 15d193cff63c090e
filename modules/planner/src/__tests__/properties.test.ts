import fc from 'fast-check';

import { COUNT_FILTERS, findPlans, hasPlans, MAX_RESULTS, prepareDay, SORTS } from '..';
import { DEFAULT_QUERY, inventDay, listViews, makeShowing } from './days';
import { canFit, listAllPlans, SORT_KEYS } from './exhaustive';

const RUNS = { seed: 2027, numRuns: 300 };
const between = (min, max) => fc.integer({ min, max });
const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, other);
const filmIds = (maxLength) =>
  fc.array(
    between(0, 5).map((n) => `f${n}`),
    { maxLength },
  );

const cinemaDays = fc.tuple(between(1, 5), between(2, 14), fc.nat()).map((args) => inventDay(...args));

// Half-hour steps make ties and exact gaps common.
const gridDays = fc
  .array(fc.tuple(between(0, 7), between(20, 50), between(1, 5)), { maxLength: 18, size: 'max' })
  .map((rows) =>
    rows.map(([film, at, long], i) => makeShowing(`f${film}`, at * 30, (at + long) * 30, { id: `s${i}` })),
  );

const days = fc.oneof(cinemaDays, gridDays);
const queries = fc.record({
  timeFrom: mostly(0, between(0, 900)),
  timeTo: mostly(1799, between(900, 1799)),
  notBefore: mostly(
    null,
    between(0, 2400).map((n) => n / 2),
  ),
  breakMin: fc.constantFrom(0, 5, 10, 30, 60),
  excludeSoldOut: fc.boolean(),
  dayPassOnly: mostly(false, fc.boolean()),
  maxFilms: between(2, 6),
  mustFilmIds: mostly([], filmIds(4)),
  excludedFilmIds: mostly([], filmIds(2)),
  sort: fc.constantFrom(...SORTS),
  countFilter: mostly('all', fc.constantFrom(...COUNT_FILTERS)),
});

function expectBestPlans(showings, query) {
  const all = listAllPlans(showings, query);
  const day = prepareDay(showings);
  const { combinations, capped } = findPlans(day, query);
  const key = SORT_KEYS[query.sort];
  const byIds = new Map(all.map((plan) => [plan.showingIds.join(), plan]));
  const listed = new Set(combinations.map((plan) => plan.showingIds.join()));

  expect(combinations.map(key)).toEqual(all.slice(0, MAX_RESULTS).map(key));
  expect(combinations).toEqual([...listed].map((ids) => byIds.get(ids)));
  expect(capped).toBe(all.length > MAX_RESULTS);
  expect(hasPlans(day, query)).toBe(all.length > 0);
}

test('lists the best plans of an exhaustive search, each once', () => {
  fc.assert(fc.property(days, queries, expectBestPlans), RUNS);
});

test.each(listViews({ maxFilms: 5 }))('is exact beyond the cap for $sort, $countFilter', (query) => {
  expectBestPlans(inventDay(6, 9, 4), query);
});

test('gives the same answer for any order of the showings', () => {
  const reordered = days.chain((day) =>
    fc.tuple(fc.constant(day), fc.shuffledSubarray(day, { minLength: day.length })),
  );
  fc.assert(
    fc.property(reordered, queries, ([one, other], query) => {
      expect(findPlans(prepareDay(other), query)).toEqual(findPlans(prepareDay(one), query));
    }),
    RUNS,
  );
});

test('names a minimal conflict exactly when the must films do not fit', () => {
  fc.assert(
    fc.property(days, queries, filmIds(7), (showings, settings, mustFilmIds) => {
      const query = { ...settings, mustFilmIds };
      const conflict = findPlans(prepareDay(showings), query).conflictFilmIds;
      const fits = (ids) => canFit(showings, query, ids);

      expect(mustFilmIds).toEqual(expect.arrayContaining(conflict));
      expect(fits(conflict)).toBe(fits(mustFilmIds));
      expect(conflict.length === 0).toBe(fits(mustFilmIds));
      expect(conflict.filter((spare) => !fits(conflict.filter((id) => id !== spare)))).toEqual([]);
    }),
    RUNS,
  );
});

test('stays exact when a short film misleads the first bounds', () => {
  const shorts = Array.from({ length: 24 }, (_, i) => makeShowing('short', 420 + 20 * i, 425 + 20 * i, {}));
  const showings = [...inventDay(12, 40, 1), ...shorts];
  const query = { ...DEFAULT_QUERY, timeTo: 1100, sort: 'earliestEnd', countFilter: '4plus' };
  expectBestPlans(showings, query);
});
