import { MAX_RESULTS } from '@cinema/planner';
import { formatMinutes } from '@cinema/showtimes';
import fc from 'fast-check';

import { DEFAULT_STATE, DEFAULT_VIEW, NO_CHOICES } from '@/lib/models';

import { DATE, inventPlan, RIVERSIDE, showing } from '../../../../testing/timetables';
import { createTimetable } from '../../tuning/searchDay';
import { listReplacements } from '../replacements';
import { toSpan } from '../spans';

const DEFAULTS = { ...DEFAULT_STATE, ...DEFAULT_VIEW, ...NO_CHOICES, cinema: RIVERSIDE, date: DATE };
const FILMS = [...'ABCDEFGHI'];

const at = (film, start, length, extra) =>
  showing(film, `${formatMinutes(start)}-${formatMinutes(start + length)}`, extra);
const toDay = (showings, notBefore = null) => ({
  ...createTimetable({ showings, status: 'ok', isWithdrawn: false }, []),
  notBefore,
});
const toSpans = (showings) => showings.map(toSpan).sort((a, b) => a.start - b.start);
const listGaps = (showings) =>
  toSpans(showings).flatMap(({ start }, i, all) => (i ? start - all[i - 1].end : []));
const sumGaps = (showings) => listGaps(showings).reduce((sum, gap) => sum + gap, 0);

function leavesMeal(showings, from, to, minutes) {
  const spans = toSpans(showings);
  const starts = Array.from({ length: Math.max(0, to - minutes - from + 1) }, (_, i) => from + i);
  const isFree = (first) => spans.every(({ start, end }) => end <= first || start >= first + minutes);
  return starts.length === 0 || starts.some(isFree);
}

/** The rules once more, for one showing at a time, with no help from the planner. */
function canJoin(candidate, staying, tuning, notBefore) {
  const { start, end } = toSpan(candidate);
  const all = [...staying, candidate];
  return (
    staying.every(({ filmId }) => filmId !== candidate.filmId) &&
    start >= Math.max(tuning.timeFrom, notBefore ?? 0) &&
    end <= (tuning.finishBy ?? Infinity) &&
    (candidate.seatsLeft ?? Infinity) >= tuning.minSeats &&
    !(tuning.excludeSoldOut && candidate.soldOut) &&
    !(tuning.skipSpecialHalls && candidate.specialHall) &&
    !tuning.marks.some(({ filmId, mode }) => filmId === candidate.filmId && mode === 'exclude') &&
    listGaps(all).every((gap) => gap >= tuning.breakMin) &&
    (!tuning.lunch || leavesMeal(all, Math.max(690, notBefore ?? 0), 870, tuning.mealMin)) &&
    (!tuning.dinner || leavesMeal(all, 1050, 1230, tuning.mealMin))
  );
}

const rarely = fc.constantFrom(false, false, true);
const fiveMinutes = (min, max) => fc.integer({ min: min / 5, max: max / 5 }).map((steps) => steps * 5);
const film = fc.constantFrom(...FILMS);

const anyShowings = fc
  .array(
    fc.tuple(film, fiveMinutes(480, 1560), fiveMinutes(60, 150), fc.constantFrom(null, 0, 3, 50), rarely),
    {
      minLength: 25,
      maxLength: 50,
    },
  )
  .map((rows) =>
    rows.map(([filmId, start, length, seatsLeft, specialHall], index) =>
      at(filmId, start, length, { id: `s${index}`, seatsLeft, soldOut: seatsLeft === 0, specialHall }),
    ),
  );

const anyRules = fc.record({
  breakMin: fc.constantFrom(0, 10, 30),
  timeFrom: fc.constantFrom(0, 0, 720),
  finishBy: fc.constantFrom(null, null, 1380),
  minSeats: fc.constantFrom(0, 0, 4),
  excludeSoldOut: rarely,
  skipSpecialHalls: rarely,
  lunch: rarely,
  dinner: rarely,
  maxFilms: fc.constantFrom(2, 4, 6),
  countFilter: fc.constantFrom('all', '2', '3', '4plus'),
  sort: fc.constantFrom('mostFilms', 'earliestStart', 'earliestEnd'),
  marks: fc.uniqueArray(fc.record({ filmId: film, mode: fc.constantFrom('must', 'exclude') }), {
    selector: ({ filmId }) => filmId,
    maxLength: 2,
  }),
});

test('the replacements are exactly the showings that fit, least waiting first', () => {
  let offeredInAll = 0;
  const anyCase = fc.record({
    showings: anyShowings,
    rules: anyRules,
    length: fc.integer({ min: 2, max: 6 }),
    notBefore: fc.constantFrom(null, null, 750),
    hasPin: rarely,
    dropsOneThatStays: rarely,
  });
  fc.assert(
    fc.property(anyCase, ({ showings, rules, length, notBefore, hasPin, dropsOneThatStays }) => {
      const tuning = { ...DEFAULTS, ...rules, pins: hasPin ? showings.slice(-1) : [] };
      const loose = { ...DEFAULTS, breakMin: rules.breakMin };
      const [leaving, ...staying] = showings.reduce(
        (chosen, next) =>
          chosen.length < length && canJoin(next, chosen, loose) ? [...chosen, next] : chosen,
        [],
      );
      const plan = { ...inventPlan(leaving, ...staying), totalWaitMin: sumGaps([leaving, ...staying]) };
      const listed = showings.filter((other) => !dropsOneThatStays || other !== staying[0]);

      const offered = listReplacements(plan, leaving, tuning, toDay(listed, notBefore));
      const fitting = listed.filter(
        (other) => other !== leaving && canJoin(other, staying, tuning, notBefore),
      );
      expect(offered.map(({ showing, extraWaitMin }) => `${showing.id} ${extraWaitMin}`).sort()).toEqual(
        fitting.map((other) => `${other.id} ${sumGaps([...staying, other]) - plan.totalWaitMin}`).sort(),
      );
      const waits = offered.map(({ extraWaitMin }) => extraWaitMin);
      expect(waits).toEqual([...waits].sort((a, b) => a - b));
      offeredInAll += offered.length;
    }),
    { seed: 11, numRuns: 300, unbiased: true },
  );
  expect(offeredInAll).toBeGreaterThan(1000);
});

test('past the cap, those that wait least are offered', () => {
  const [first, leaving] = [at('A', 480, 60), at('B', 1700, 60)];
  const others = Array.from({ length: 600 }, (_, index) => at(`F${index % 20}`, 550 + index, 60));
  const offered = listReplacements(
    inventPlan(first, leaving),
    leaving,
    DEFAULTS,
    toDay([first, leaving, ...others]),
  );
  expect(offered.map(({ showing }) => showing)).toEqual(others.slice(0, MAX_RESULTS));
});
