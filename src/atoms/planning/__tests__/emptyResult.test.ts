import { TIME_PRESETS } from '@/lib/timePresets';

import { chooseVersion, ENGLISH, listPlans, mark, openDay, setClock } from '../../../../testing/plannerStore';
import { showing } from '../../../../testing/timetables';
import { resultsAtom } from '../results';
import { tuningAtom } from '../tuning';

const X = showing('X', '10:00-12:00');
const Y = showing('Y', '13:00-15:00');
const Z = showing('Z', '16:00-18:00');
const DURING_X = showing('W', '11:00-12:30');
const SOON_AFTER_X = showing('Y', '12:17-14:20');
const OVER_DINNER = showing('D', '17:40-20:20');

const must = (...films) => mark('must', ...films);
const read = (phrase) => phrase(ENGLISH);

async function search({ showings, time = '08:00', status, ...tuning }) {
  if (time === 'the day before') jest.setSystemTime(Date.now() - 24 * 3_600_000);
  else setClock(time);
  const { store } = await openDay(showings, tuning, status);
  return { store, ...store.get(resultsAtom).empty };
}

test.each([
  ['a later date with no showings', 'unpublished', [], { showings: [], time: 'the day before' }],
  ['no showings in the afternoon', 'unpublished', [], { showings: [], time: '17:00' }],
  ['no showings in the evening', 'dayOver', [], { showings: [], time: '18:00' }],
  ['one showing left', 'dayOver', [], { showings: [X, Y], time: '11:00' }],
  ['one showing in a partial reply', 'unread', [], { showings: [X], status: 'partial' }],
  ['a later date with no pair', 'noPair', [], { showings: [X, DURING_X], time: 'the day before' }],
  ['a pair that the break rules out', 'noFit', [], { showings: [X, SOON_AFTER_X], breakMin: 20 }],
  ['a pair that the range rules out', 'noFit', [], { showings: [X, Y], ...TIME_PRESETS.morning }],
  ['a count that no plan has', 'ruledOut', [], { showings: [X, Y], countFilter: '3' }],
  ['a finish before the range', 'finishBeforeRange', [], { showings: [Y, Z], timeFrom: 720, finishBy: 600 }],
  ['must-sees that are not showing', 'absent', ['P', 'Q'], { showings: [X, Y], marks: must('X', 'P', 'Q') }],
  [
    'a must-see that a partial reply lacks',
    'mustSeesUnread',
    ['P'],
    { showings: [X, Y], marks: must('P'), status: 'partial' },
  ],
  [
    'a morning range at noon',
    'rangeOver',
    [],
    { showings: [X, Y, Z], time: '12:00', ...TIME_PRESETS.morning },
  ],
  [
    'a must-see that has started',
    'noShowing',
    ['X'],
    { showings: [X, Y, Z], marks: must('X'), time: '11:00' },
  ],
  [
    'too many must-sees',
    'tooMany',
    ['X', 'Y', 'Z'],
    { showings: [X, Y, Z], marks: must('X', 'Y', 'Z'), maxFilms: 2 },
  ],
  [
    'two must-sees at once',
    'overlap',
    ['X', 'W'],
    { showings: [X, DURING_X, Y], marks: must('X', 'W'), maxFilms: 2 },
  ],
  [
    'two pins at once',
    'overlapWithPins',
    ['10:00 X', '11:00 W'],
    { showings: [X, DURING_X, Y], pins: [X, DURING_X] },
  ],
  [
    'too many pins',
    'tooManyWithPins',
    ['Z', '10:00 X', '13:00 Y'],
    { showings: [X, Y, Z], pins: [X, Y], marks: must('Z'), maxFilms: 2 },
  ],
])('%s is explained as %s', async (_name, cause, films, situation) => {
  const result = await search(situation);
  expect([result.cause, result.films.map(read)]).toEqual([cause, films]);
});

test.each([
  [[], ['Use a 15 min break'], { showings: [X, SOON_AFTER_X], breakMin: 30 }],
  [[], ['Use a 0 min break'], { showings: [X, showing('Y', '12:00-14:00')] }],
  [[], ['Search all day'], { showings: [X, Y], ...TIME_PRESETS.morning }],
  [
    ['No sold-out showings'],
    ['Include sold-out showings'],
    { showings: [X, { ...Y, soldOut: true }], excludeSoldOut: true },
  ],
  [['3-film plans only'], ['Any number of films'], { showings: [X, Y], countFilter: '3' }],
  [['Day pass'], ['Turn off the day pass filter'], { showings: [X, Y], dayPassOnly: true }],
  [['By 15:30'], ['Finish by 18:00'], { showings: [X, Z], finishBy: 930 }],
  [['By 24:00'], ['Finish at any time'], { showings: [X, showing('N', '27:00-29:20')], finishBy: 1440 }],
  [['10+ seats'], ['Look for 6 seats'], { showings: [X, { ...Y, seatsLeft: 7 }], minSeats: 10 }],
  [['2+ seats'], ['Any number of seats'], { showings: [X, { ...Y, seatsLeft: 1 }], minSeats: 2 }],
  [
    ['No special halls'],
    ['Include special halls'],
    { showings: [X, { ...Y, specialHall: true }], skipSpecialHalls: true },
  ],
  [['Y: IMAX'], ['Any version of Y'], { showings: [X, Y], versions: chooseVersion('Y', 'IMAX') }],
  [
    ['90 min to eat', 'Lunch'],
    ['Eat in 60 min', 'Plan without lunch'],
    { showings: [X, Y], lunch: true, mealMin: 90 },
  ],
  [
    ['Dinner', '17:40 D'],
    ['Plan without dinner', 'Unpin 17:40 D'],
    { showings: [X, Y, OVER_DINNER], pins: [OVER_DINNER], lunch: true, dinner: true },
  ],
  [['Y excluded'], ['Unmark Y'], { showings: [X, Y], marks: mark('exclude', 'Y') }],
  [['By 16:00'], ['Finish by 18:00', 'Unmark Z'], { showings: [X, Y, Z], marks: must('Z'), finishBy: 960 }],
  [[], ['Unpin 10:00 X', 'Unpin 11:00 W'], { showings: [X, DURING_X, Y], pins: [X, DURING_X] }],
  [
    [],
    ['Fit as many must-sees as possible', 'Allow up to 3 films', 'Unmark X'],
    { showings: [X, Y, Z], marks: must('X', 'Y', 'Z'), maxFilms: 2 },
  ],
  [
    [],
    ['Fit as many must-sees as possible', 'Unmark X', 'Unmark W'],
    { showings: [X, DURING_X, Y], marks: must('X', 'W', 'Y') },
  ],
  [
    ['3-film plans only', 'Only my must-sees', 'Must see X'],
    ['Any number of films', 'Allow other films too', 'Unmark X'],
    { showings: [X, Y, Z], marks: must('X', 'Y'), onlyMustSees: true, countFilter: '3' },
  ],
  [[], ['Unmark the 2 must-sees that are not listed'], { showings: [X, Y], marks: must('X', 'P', 'Q') }],
  [
    ['X excluded', 'Y excluded'],
    ['Unmark X + Unmark Y'],
    { showings: [X, Y], marks: mark('exclude', 'X', 'Y') },
  ],
  [
    ['Plans of 4 or more films only', 'A 30 min break'],
    ['Any number of films + Use a 15 min break + Unmark the 2 must-sees that are not listed'],
    {
      showings: [X, SOON_AFTER_X],
      marks: must('X', 'P', 'Q'),
      countFilter: '4plus',
      breakMin: 30,
      excludeSoldOut: true,
    },
  ],
  [
    ['2-film plans only', 'Must see X'],
    ['Show all 2-film plans', 'Any number of films', 'Unmark X'],
    { showings: [X, Y, Z], marks: must('X', 'Y'), countFilter: '2' },
  ],
  [
    ['No sold-out showings'],
    ['Use a 5 min break', 'Search all day', 'Include sold-out showings'],
    {
      showings: [X, showing('P', '12:05-14:00'), { ...Y, soldOut: true }, Z, showing('Q', '13:00-15:00')],
      timeTo: 14 * 60,
      excludeSoldOut: true,
      marks: mark('exclude', 'Q'),
    },
  ],
  [[], [], { showings: [X, DURING_X], excludeSoldOut: true, marks: mark('exclude', 'X', 'W') }],
])('an empty result also blames %j, and offers %j', async (blamed, offered, situation) => {
  const { store, obstacles, fixes } = await search(situation);
  expect(fixes.map(({ steps }) => steps.map(({ label }) => read(label)).join(' + '))).toEqual(offered);
  expect(obstacles.map(read)).toEqual(blamed);
  for (const { tuning } of fixes) {
    store.set(tuningAtom, tuning);
    expect(listPlans(store)).not.toEqual([]);
  }
});
