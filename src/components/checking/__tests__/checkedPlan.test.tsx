import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';

import { editPinsAtom, pinsAtom } from '@/atoms/planning/pins';
import { currentDayAtom, plannerStateAtom } from '@/atoms/planning/plannerState';
import { toastAtom } from '@/atoms/toast';

import { standInForBackend } from '../../../../testing/standInBackend';
import { DATE, inventPlan, MORNING, OLD_TOWN, RIVERSIDE, showing } from '../../../../testing/timetables';
import { ChangedMark } from '../ChangedMark';
import { CheckedPlan } from '../CheckedPlan';

const [X, Y, Z] = [showing('X', '09:00-11:00'), showing('Y', '11:20-13:00'), showing('Z', '14:00-16:00')];
const SOLD_OUT = { ...Y, seatsLeft: 0, soldOut: true };
const MOVED = { ...Y, id: 'moved', screen: '7관' };
const HOME_DAY = { cinema: OLD_TOWN, date: '2027-01-11' };

const passMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));
const getStop = (index) => screen.getAllByTestId('schedule-stop')[index];

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

/** A plan saved at 08:00, with its mark, while Home is on another day. */
function openSaved(extra = {}) {
  const plan = { ...inventPlan(X, Y, Z), id: 'p', savedAt: new Date(MORNING).toISOString(), ...extra };
  const [store, backend] = [createStore(), standInForBackend([X, Y, Z])];
  store.set(plannerStateAtom, HOME_DAY);
  render(
    <Provider store={store}>
      <ChangedMark plan={plan} />
      <CheckedPlan plan={plan} onReplan={() => {}} />
    </Provider>,
    { wrapper: NavigationContainer },
  );
  async function check(reply = {}, afterMinutes = 5) {
    Object.assign(backend, reply);
    await passMinutes(afterMinutes);
    await press('Check now');
  }
  return { store, backend, check };
}

test.each([
  ['unchanged', [{ ...Y, seatsLeft: 17 }], /minUnchanged17 seats$/, 0],
  ['nearly full', [{ ...Y, seatsLeft: 4 }], /minUnchanged4 seatsMay be wheelchair spaces$/, 0],
  ['sold out', [SOLD_OUT], /minSold out now$/, 1],
  ['ending later', [showing('Y', '11:20-13:10')], /^11:20.*13:00Y.*min42 seatsNow ends at 13:10$/, 1],
  ['moved', [MOVED], /Screen 1.*min42 seatsMoved to another hall: 2D · Screen 7$/, 1],
  ['gone with its film', [], /minNo longer listed$/, 1],
  [
    'gone from its time',
    ['08:01-09:40', '15:00-16:40', '19:00-20:40'].map((times) => showing('Y', times)),
    /minNo longer listed Nearest: 15:00$/,
    1,
  ],
])('a showing that is %s', async (_, listed, says, changed) => {
  await openSaved().check({ showings: [X, ...listed, Z] });
  expect(getStop(1)).toHaveTextContent(says);
  expect(screen.getByText(/Seats as of 08:05$/)).toBeOnTheScreen();

  // In the banner, and in the archive's mark.
  expect(screen.queryAllByText('1 showing has changed')).toHaveLength(2 * changed);
});

test.each([
  ['lists', [X, Y, Z]],
  ['has dropped', [Y, Z]],
])('a showing that has begun is neither unchanged nor gone when the chain %s it', async (_, showings) => {
  await openSaved().check({ showings }, 61);
  expect(getStop(0)).toHaveTextContent(/minAlready begun$/);
  expect(screen.getByText('No changes found')).toBeOnTheScreen();
});

test.each([
  ['as the first reply', false, []],
  ['after a whole one', true, []],
  ['but for a twin in another hall', false, [MOVED]],
])('a showing that a partial reply lacks %s is unconfirmed', async (_, followsWhole, twins) => {
  const { check } = openSaved();
  if (followsWhole) await check();
  await check({ showings: [X, ...twins, Z], status: 'partial' });
  expect(getStop(0)).toHaveTextContent(/Unchanged/);
  expect(getStop(1)).toHaveTextContent(/minCould not be confirmed$/);
  expect(screen.getByText('Some showings could not be confirmed')).toBeOnTheScreen();
});

test('a film that now runs into the next is said to', async () => {
  await openSaved().check({ showings: [X, showing('Y', '11:20-14:05'), Z] });
  expect(screen.getByText('Two films now overlap.')).toBeOnTheScreen();
});

test('only “Check now” fetches, and it leaves Home’s day alone', async () => {
  const { store, backend, check } = openSaved();
  expect(screen.getByText(/Seats as of Sat 9 Jan 08:00$/)).toBeOnTheScreen();
  await check();
  expect(backend.requests.map(decodeURIComponent)).toEqual([expect.stringContaining(`A:1&date=${DATE}`)]);
  expect(store.get(currentDayAtom)).toEqual(HOME_DAY);
  await passMinutes(11);
  expect(screen.getByText('No changes at the last check')).toBeOnTheScreen();
});

test('the snapshot that a plan was saved from stops vouching for it once stale', async () => {
  const { backend, check } = openSaved();
  backend.before = async () => jest.setSystemTime(MORNING);
  await check({}, 0);
  expect(screen.getByText('No changes found')).toBeOnTheScreen();
  await passMinutes(11);
  expect(screen.getByText('Not checked since it was saved')).toBeOnTheScreen();
  expect(getStop(1)).toHaveTextContent(/min42 seats$/);
});

test('a snapshot older than the plan says nothing of it', async () => {
  await openSaved({ seatsReadAt: '2027-01-08T23:06:00.000Z' }).check({ showings: [X, Z] });
  expect(getStop(1)).toHaveTextContent(/min42 seats$/);
});

test('a failed check names the chain and keeps the plan whole, and Retry checks the plan’s day', async () => {
  const { backend, check } = openSaved();
  await check({ before: () => Promise.reject(new Error('offline')) });
  expect(screen.getByText(/^CGV showtimes could not be loaded/)).toBeOnTheScreen();
  expect(getStop(1)).toHaveTextContent(/min42 seats$/);
  backend.before = async () => {};
  await press('Retry');
  expect(screen.getByText('No changes found')).toBeOnTheScreen();
});

test('a plan whose date has passed is shown as saved, and only CGV’s few seats carry a caveat', () => {
  jest.setSystemTime(Date.parse('2027-01-10T06:00+09:00'));
  openSaved({ cinema: OLD_TOWN, showings: [X, { ...Y, seatsLeft: 4 }] });
  expect(getStop(1)).toHaveTextContent(/min4 seats$/);
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test.each([
  ['a moved showing in its new hall', [X, MOVED, Z], false, 'Replan', [X, MOVED, Z]],
  ['nothing that is gone or sold out', [X, SOLD_OUT], false, 'Replan around the other film', [X]],
  ['a sold-out showing with a ticket', [X, SOLD_OUT], true, 'Replan around the other 2', [X, Y]],
])('Replan pins %s in place of that day’s pins, with Undo', async (_, showings, hasTicket, label, pins) => {
  const { store, check } = openSaved();
  const earlier = showing('W', '20:00-22:00');
  const listPinIds = () => store.get(pinsAtom).map(({ id }) => id);
  store.set(editPinsAtom, [], [earlier]);
  await check({ showings: [...showings, earlier] });
  if (hasTicket) await press('I have a ticket', 'switch');
  await press(label);
  expect(store.get(currentDayAtom)).toEqual({ cinema: RIVERSIDE, date: DATE });
  expect(listPinIds()).toEqual(pins.map(({ id }) => id));
  store.get(toastAtom).onUndo();
  expect(listPinIds()).toEqual([earlier.id]);
});
