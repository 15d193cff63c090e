import { act, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { findCard, openApp, plan, press } from '../../testing/deviceApp';
import { showing } from '../../testing/timetables';

const [PHONE, TABLET] = [
  { width: 390, height: 844 },
  { width: 841, height: 673 },
];
const [X, Y, Z] = [showing('X', '09:00-11:00'), showing('Y', '11:20-13:00'), showing('Z', '14:00-16:00')];
const DAY = [X, Y, Z, showing('Z', '14:30-16:30'), showing('W', '13:50-15:00')];

const passMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
const getStops = () => screen.getAllByTestId('schedule-stop');
const tapFilm = (index) => userEvent.press(getStops()[index]);
const getDetail = () => screen.getByTestId('plan-detail');

async function resize(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
  await passMinutes(0.1);
}

async function openPlan(showings = DAY, size = PHONE) {
  await resize(size);
  const backend = openApp(showings);
  await plan();
  await userEvent.press(await findCard('09:00 X.*11:20 Y.*14:00 Z'));
  return backend;
}

async function refresh(backend, reply) {
  Object.assign(backend, reply);
  await passMinutes(1);
  await press('Refresh');
}

test.each([PHONE, TABLET])(
  'at %j two taps replace the third film with no request, and Undo brings it back',
  async (size) => {
    const { requests } = await openPlan(DAY, size);
    requests.length = 0;
    await tapFilm(2);
    expect(screen.getByLabelText(/^14:30–16:30 Z.*30 min more waiting/)).toBeOnTheScreen();
    await press(/^13:50–15:00 W.*10 min less waiting/);
    expect(getDetail()).toHaveTextContent(/11:00X.*13:00Y.*50 min break13:5015:00W/);
    expect(requests).toEqual([]);
    await press('Undo');
    expect(getStops()[2]).toHaveTextContent(/^14:0016:00Z/);
  },
);

test('a film can be left out while two remain, and the shorter plan is saved like any other', async () => {
  await openPlan();
  await tapFilm(1);
  await press('Leave it out of this plan');
  expect(getDetail()).toHaveTextContent(/11:00X.*3 h break14:0016:00Z/);
  await press('Save to archive');
  expect(screen.getByText('Saved to the archive.')).toBeOnTheScreen();
  await tapFilm(0);
  expect(screen.getByText(/the other film stays/)).toBeOnTheScreen();
  expect(screen.queryByText('Leave it out of this plan')).toBeNull();
});

test('a film’s many times leave the other films in view, and the last takes three taps', async () => {
  const later = [15, 16, 17, 18].map((hour) => showing('Z', `${hour}:00-${hour + 2}:00`));
  await openPlan([...DAY, ...later]);
  await tapFilm(2);
  expect(screen.getAllByLabelText(/^\S+ Z .*more waiting/)).toHaveLength(3);
  await press('Show all 5 times');
  await press(/^18:00–20:00 Z/);
  expect(getStops()[2]).toHaveTextContent(/^18:0020:00Z/);
});

test('the sheet says when nothing fits, and pinning from it leaves the detail open', async () => {
  await openPlan([X, Y, Z]);
  await tapFilm(1);
  expect(screen.getByText(/^Nothing else fits in its place/)).toBeOnTheScreen();
  await press('Pin this showing');
  expect(getStops()[1]).toHaveTextContent(/Pinned/);
  await tapFilm(1);
  await press('Unpin this showing');
  expect(getDetail()).not.toHaveTextContent(/Pinned/);
});

test.each([
  ['moves', { ...Y, id: 'moved', screen: '7관' }, /Moved to another hall: 2D · Screen 7/, true],
  ['lengthens', showing('Y', '11:20-14:05'), /Now ends at 14:05Overlap of 5 min/, false],
  ['removes', showing('Y', '11:40-13:20'), /No longer listed Nearest: 11:40/, false],
])('the open plan says that a Refresh %s a showing', async (_, listed, says, canBeSaved) => {
  await refresh(await openPlan(DAY, TABLET), { showings: [{ ...X, seatsLeft: 30 }, listed, Z] });
  expect(getDetail()).toHaveTextContent(/1 showing has changed.*30 seats.*Seats as of 08:01/);
  await resize(PHONE);
  expect(getDetail()).toHaveTextContent(says);
  expect(within(getDetail()).queryAllByLabelText('Save to archive')).toHaveLength(Number(canBeSaved));
});

test('a showing that a partial Refresh lacks is unconfirmed', async () => {
  await refresh(await openPlan(DAY, TABLET), { showings: [X, Z], status: 'partial' });
  expect(getStops()[1]).toHaveTextContent(/minCould not be confirmed$/);
});

test('an open plan says when its first film has begun, and drops its seats', async () => {
  await openPlan();
  await passMinutes(59);
  expect(getDetail()).not.toHaveTextContent(/begun/);
  await passMinutes(2);
  expect(getDetail()).toHaveTextContent(/first film has already begun/);
  expect(getStops()[0]).toHaveTextContent(/minAlready begun$/);
});

test('turning the phone and back keeps an open plan open, and a closed one closed', async () => {
  await openPlan();
  await resize({ width: 844, height: 390 });
  await resize(PHONE);
  expect(getDetail()).toBeOnTheScreen();
  await press('Back');
  await resize({ width: 844, height: 390 });
  await resize(PHONE);
  expect(screen.queryByTestId('plan-detail')).toBeNull();
});

test('the detail gives the time of each meal, between the films or after them', async () => {
  await openPlan([X, Y, Z], TABLET);
  await press('Details');
  await press('Lunch', 'switch');
  await press('Dinner', 'switch');
  await press('Close');
  expect(getDetail()).toHaveTextContent(/1 h breakLunch 13:00–14:0014:00.*seatsDinner 17:30–20:30/);
});

test('with “Only my must-sees”, the detail names those that the plan leaves out', async () => {
  await openPlan([X, Y, Z, showing('W', '13:50-15:00')], TABLET);
  await press(/^Films/);
  for (const mustSee of screen.getAllByRole('radio', { name: /Must see/ })) await userEvent.press(mustSee);
  await press('Only my must-sees', 'switch');
  await press(/^Apply/);
  expect(screen.getByText('Must-sees that this plan leaves out: Z')).toBeOnTheScreen();
});
