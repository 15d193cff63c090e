import { MAX_SHOWINGS_PER_DAY } from '@cinema/showtimes';
import { createStore } from 'jotai';

import { listPlans, mark, openDay, setClock } from '../../../../testing/plannerStore';
import { DATE, OLD_TOWN, showing } from '../../../../testing/timetables';
import { resultsAtom } from '../../planning/results';
import { dayLoadAtom, isStaleAtom, loadDayAtom, snapshotAtom } from '../currentDay';

const [X, Y, Z] = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00'), showing('Z', '12:30-14:00')];
const at = (time) => new Date(`${DATE}T${time}+09:00`).toISOString();

async function refresh({ store, backend }, reply) {
  Object.assign(backend, { status: 'ok', fetchedAt: undefined }, reply);
  await store.set(loadDayAtom, 'refresh');
  return store.get(dayLoadAtom);
}

function answerWith(body) {
  fetch.mockResolvedValue({ status: 200, json: async () => body });
}

describe('a partial reply', () => {
  test('of 108 after 127 leaves the other 19 unconfirmed, with a must-see among them', async () => {
    const day = Array.from({ length: 127 }, (_, film) =>
      showing(`F${film}`, `${10 + (film % 12)}:00-${11 + (film % 12)}:30`, { soldOut: film === 120 }),
    );
    const opened = await openDay(day, { marks: mark('must', 'F126') });
    const { snapshot } = await refresh(opened, { status: 'partial', showings: day.slice(0, 108) });
    const unknownSeats = { seatsLeft: null, seatsTotal: null, soldOut: false };
    expect(snapshot.unconfirmedIds).toEqual(day.slice(108).map(({ id }) => id));
    expect(snapshot.showings).toEqual(
      day.map((one, index) => (index < 108 ? one : { ...one, ...unknownSeats })),
    );
    expect(listPlans(opened.store)[0]).toContain('F126');
    expect(createStore().get(snapshotAtom)).toEqual(snapshot);
  });

  test('is never fresh: opening the day asks again', async () => {
    const { store, backend } = await openDay([X, Y], {}, 'partial');
    await store.set(loadDayAtom, 'open');
    expect(backend.requests).toHaveLength(2);
  });

  test('confirms what it lists, and only a whole reply removes a showing', async () => {
    const opened = await openDay([X, Y, Z]);
    await refresh(opened, { status: 'partial', showings: [X] });
    const second = await refresh(opened, { status: 'partial', showings: [Y] });
    expect(second.snapshot.unconfirmedIds).toEqual([X.id, Z.id]);
    const whole = await refresh(opened, { showings: [X, Y] });
    expect(whole.snapshot).toMatchObject({ status: 'ok', showings: [X, Y], unconfirmedIds: [] });
  });

  test('does not keep the old hall of a showing that has moved', async () => {
    const moved = { ...Y, id: 'moved', screen: '2관' };
    const { snapshot } = await refresh(await openDay([X, Y]), { status: 'partial', showings: [X, moved] });
    expect(snapshot).toMatchObject({ showings: [X, moved], unconfirmedIds: [] });
  });

  test('keeps a showing whose twin in another hall was listed all along', async () => {
    const twin = { ...Y, id: 'twin', screen: '2관' };
    const { snapshot } = await refresh(await openDay([X, Y, twin]), {
      status: 'partial',
      showings: [X, twin],
    });
    expect(snapshot.unconfirmedIds).toEqual([Y.id]);
  });
});

describe('an empty reply', () => {
  test.each([
    ['08:00', 'withdrawn'],
    ['19:00', 'dayOver'],
  ])('at %s after a good one reads as %s, also when asked again', async (time, cause) => {
    setClock(time);
    const opened = await openDay([X, Y]);
    await refresh(opened, { showings: [] });
    await refresh(opened, { showings: [] });
    expect(opened.store.get(resultsAtom).empty.cause).toBe(cause);
  });

  test('after an empty one is unpublished, and showings that come back end a withdrawal', async () => {
    const opened = await openDay([]);
    await refresh(opened, { showings: [] });
    expect(opened.store.get(resultsAtom).empty.cause).toBe('unpublished');
    for (const showings of [[X, Y], [], [X]]) await refresh(opened, { showings });
    expect(opened.store.get(snapshotAtom).isWithdrawn).toBe(false);
  });
});

test.each([
  ['cannot be read', { ...Z, start: 'noon' }],
  ['is no record', null],
  ['is for another cinema', { ...Z, cinemaId: OLD_TOWN.id }],
  ['is for another date', showing('Z', '12:30-14:00', { date: '2027-01-10' })],
])('a showing that %s is skipped, and the reply is partial', async (_fault, record) => {
  const opened = await openDay([]);
  answerWith({ status: 'ok', fetchedAt: at('08:00'), showings: [X, record, Y] });
  expect(await refresh(opened)).toMatchObject({
    failure: null,
    snapshot: { status: 'partial', showings: [X, Y] },
  });
});

test.each([
  ['no readable showing', [{}]],
  ['no list', undefined],
  ['too many showings', Array(MAX_SHOWINGS_PER_DAY + 1).fill(Z)],
])('an ok reply with %s is an error, and leaves the snapshot', async (_fault, showings) => {
  const opened = await openDay([X, Y]);
  answerWith({ status: 'ok', fetchedAt: at('08:00'), showings });
  expect(await refresh(opened)).toMatchObject({
    failure: 'unreadable',
    snapshot: { status: 'ok', showings: [X, Y] },
  });
});

test.each([
  ['forbidden', { reason: 'forbidden' }],
  ['refused', { reason: 'one of a newer backend' }],
  ['unlisted', { httpStatus: 400 }],
  ['wrongClock', { httpStatus: 400, fetchedAt: '2027-01-12T00:00:00.000Z' }],
])('a failure reads as %s for %j', async (failure, reply) => {
  expect(await refresh(await openDay([]), { status: 'failed', ...reply })).toMatchObject({ failure });
});

describe('the backend’s last good copy', () => {
  test('is shown as stale beside the error, when the app has none', async () => {
    const opened = await openDay([X, Y], {}, 'failed');
    expect(opened.store.get(snapshotAtom)).toBeNull();
    const load = await refresh(opened, { status: 'failed', fetchedAt: at('07:58') });
    expect(load).toMatchObject({ failure: 'refused', snapshot: { fetchedAt: at('07:58') } });
    expect(listPlans(opened.store)).toEqual(['X Y']);
    expect(opened.store.get(isStaleAtom)).toBe(true);
  });

  test.each([
    ['failed', '08:01', 'X Z'],
    ['failed', '08:00', 'X Y'],
    ['failed', '07:59', 'X Y'],
    ['ok', '07:59', 'X Y'],
  ])('in a %s reply, from %s, leaves %s of a snapshot from 08:00', async (status, time, plan) => {
    const opened = await openDay([X, Y]);
    await refresh(opened, { status, fetchedAt: at(time), showings: [X, Z] });
    expect(listPlans(opened.store)).toEqual([plan]);
    expect(listPlans(createStore())).toEqual([plan]);
  });
});
