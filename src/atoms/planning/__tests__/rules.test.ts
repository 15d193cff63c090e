import { chooseVersion, ENGLISH, listPlans, mark, openDay, setClock } from '../../../../testing/plannerStore';
import { OLD_TOWN, showing } from '../../../../testing/timetables';
import { loadDayAtom } from '../../snapshots/currentDay';
import { homeLimitsAtom, limitsAtom, markCountAtom } from '../limits';
import { offersAtom, resultsAtom } from '../results';
import { tuningAtom } from '../tuning';

// Each plan is X and one of the others, which overlap.
const X = showing('X', '10:00-12:00', { dayPassEligible: true });
const A = showing('A', '12:10-14:10', { seatsLeft: 3, dayPassEligible: true });
const B = showing('B', '12:40-18:00', { format: 'IMAX', specialHall: true });
const C = showing('C', '13:00-20:00', { seatsLeft: null });
const DAY = [X, A, B, C];

const listChips = (store) => store.get(limitsAtom).filter(({ clear }) => clear);
const readLabels = (items) => items.map(({ label }) => label(ENGLISH));

test.each([
  ['By 18:00', { finishBy: 18 * 60 }, ['X A', 'X B']],
  ['Lunch', { lunch: true }, ['X B', 'X C']],
  ['Lunch', { lunch: true, mealMin: 50 }, ['X C']],
  ['Dinner', { dinner: true }, ['X A', 'X B']],
  ['4+ seats', { minSeats: 4 }, ['X B', 'X C']],
  ['No special halls', { skipSpecialHalls: true }, ['X A', 'X C']],
  ['Day pass', { dayPassOnly: true }, ['X A']],
  ['B: 2D', { versions: chooseVersion('B', '2D') }, ['X A', 'X C']],
  ['13:00 C', { pins: [C] }, ['X C']],
  ['Up to 6 films', { maxFilms: 6 }, ['X A', 'X B', 'X C']],
])('“%s” acts without a request, and its chip lifts it', async (label, tuning, plans) => {
  const { store, backend } = await openDay(DAY, tuning);
  expect(listPlans(store)).toEqual(plans);
  expect(readLabels(listChips(store))).toEqual([label]);

  store.set(tuningAtom, listChips(store)[0].clear(store.get(tuningAtom)));
  expect(listPlans(store)).toEqual(['X A', 'X B', 'X C']);
  expect(listChips(store)).toEqual([]);
  expect(backend.requests).toHaveLength(1);
});

test.each([
  [
    'a chosen version stays although special halls are skipped',
    { skipSpecialHalls: true, versions: chooseVersion('B', 'IMAX') },
    ['X A', 'X B', 'X C'],
  ],
  [
    'halls and versions both drop showings',
    { skipSpecialHalls: true, versions: chooseVersion('A', '4DX') },
    ['X C'],
  ],
  [
    'a pin outweighs every filter',
    { pins: [B], marks: mark('exclude', 'B'), skipSpecialHalls: true, finishBy: 900 },
    ['X B'],
  ],
  [
    'only must-sees are planned, as many as fit',
    { marks: mark('must', 'X', 'A', 'C', 'gone'), onlyMustSees: true },
    ['X A', 'X C'],
  ],
  [
    'a pin stays required among optional must-sees',
    { marks: mark('must', 'X', 'A'), pins: [C], onlyMustSees: true },
    ['X C'],
  ],
  [
    'one must-see is too few to leave the others out',
    { marks: mark('must', 'A'), onlyMustSees: true },
    ['X A'],
  ],
])('%s', async (_name, tuning, plans) => {
  expect(listPlans((await openDay(DAY, tuning)).store)).toEqual(plans);
});

test('the day pass and film choices stay with their chain', async () => {
  const atOldTown = DAY.map((listed) => ({ ...listed, cinemaId: OLD_TOWN.id }));
  const choices = {
    marks: mark('must', 'X', 'A'),
    versions: chooseVersion('B', '2D'),
    pins: [A],
    onlyMustSees: true,
  };
  const { store } = await openDay([...DAY, ...atOldTown], { ...choices, dayPassOnly: true });
  store.set(tuningAtom, { cinema: OLD_TOWN });
  await store.set(loadDayAtom, 'open');
  expect(listPlans(store)).toEqual(['X A', 'X B', 'X C']);
  expect(store.get(tuningAtom).onlyMustSees).toBe(false);
});

test.each([
  ['12:00', ['P Q'], ['Lunch']],
  ['13:30', [], ['Lunch']],
  ['13:51', ['P Q'], []],
])('at %s, lunch before a film at 14:00 gives %j', async (time, plans, chips) => {
  setClock(time);
  const { store } = await openDay([showing('P', '14:00-16:00'), showing('Q', '16:10-17:00')], {
    lunch: true,
  });
  expect([listPlans(store), readLabels(listChips(store))]).toEqual([plans, chips]);
});

test('a plan says where its meals are', async () => {
  const { store } = await openDay([X, B], { lunch: true, dinner: true });
  const { combinations, makePlan } = store.get(resultsAtom);
  expect(makePlan(combinations[0]).meals).toEqual([
    { kind: 'lunch', gap: 1, start: 720, end: 760 },
    { kind: 'dinner', gap: 2, start: 1080, end: 1230 },
  ]);
});

test('Home sums up the rules, and old exclusions do not count as marks', async () => {
  const marks = [...mark('exclude', 'A', 'gone'), ...mark('must', 'coming')];
  const { store } = await openDay(DAY, { finishBy: 1380, dinner: true, pins: [X], marks });
  expect(readLabels(store.get(homeLimitsAtom))).toEqual(['Up to 4 films', 'By 23:00', 'Dinner', '10:00 X']);
  expect(store.get(markCountAtom)).toBe(2);
});

const [EARLY, LATE] = [showing('E', '22:00-24:00'), showing('L', '24:10-26:00')];
const MUST_SEES = { marks: mark('must', 'X', 'A', 'B', 'E'), onlyMustSees: true };

test.each([
  ['a night that could end by midnight', [X, EARLY, LATE], {}, ['Finish by 24:00']],
  ['a night that ends at midnight', [X, EARLY], {}, []],
  ['a night that cannot', [X, LATE], {}, []],
  ['a finish time of one’s own', [X, EARLY, LATE], { finishBy: 1600 }, []],
  ['a pin after midnight', [X, EARLY, LATE], { pins: [LATE] }, []],
  [
    'must-sees that a higher maximum fits',
    [...DAY, EARLY],
    { ...MUST_SEES, maxFilms: 2 },
    ['Allow up to 3 films'],
  ],
  ['must-sees that it does not', [...DAY, EARLY], { ...MUST_SEES, maxFilms: 3 }, []],
])('the offer for %s', async (_name, showings, tuning, offers) => {
  expect(readLabels((await openDay(showings, tuning)).store.get(offersAtom))).toEqual(offers);
});
