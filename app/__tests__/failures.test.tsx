import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { getCinemaListFile } from '@/storage/cinemaFiles';

import { findCard, openApp, plan, press } from '../../testing/deviceApp';
import { inventCinema, OLD_TOWN, RIVERSIDE, showing } from '../../testing/timetables';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const [X, Y] = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];
const FORBIDDEN = { status: 'failed', reason: 'forbidden' };
const PARTIAL = /Some CGV showings could not be read/;

const offline = async () => Promise.reject(new Error('offline'));
const isInScrollView = (element) =>
  element !== null && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
const getSheet = (name) => within(screen.UNSAFE_getAllByProps({ role: 'dialog', 'aria-label': name })[0]);

async function planWith(reply, showings = [X, Y]) {
  const backend = openApp(showings);
  await press('Search cinemas');
  await press('CGV Riverside');
  Object.assign(backend, reply);
  await press('Plan');
  return backend;
}

test('after a partial refresh the plan stays, unconfirmed, until Retry brings the whole day', async () => {
  const backend = await planWith({});
  await findCard('12:20 Y');
  Object.assign(backend, { status: 'partial', showings: [X] });
  await press('Refresh');
  await screen.findByText(PARTIAL);
  expect(screen.getByText(/^1 showing from an earlier fetch is unconfirmed/)).toBeOnTheScreen();
  expect(await findCard('12:20 Y')).toHaveTextContent(/seats unknown/i);

  Object.assign(backend, { status: 'ok', showings: [X, Y] });
  await press('Retry');
  expect(await findCard('12:20 Y')).not.toHaveTextContent(/seats unknown/i);
  expect(screen.queryByText(/could not be read|unconfirmed/)).toBeNull();
});

test('a partial reply with one showing does not call the day over', async () => {
  await planWith({ status: 'partial' }, [X]);
  await screen.findByText(PARTIAL);
  expect(screen.getByText('The showings that could be read give no plan.')).toBeOnTheScreen();
});

test('an empty reply after a good one says that the showings were withdrawn', async () => {
  const backend = await planWith({});
  await findCard('12:20 Y');
  backend.showings = [];
  await press('Refresh');
  expect(await screen.findByText(/CGV has withdrawn the showings/)).toBeOnTheScreen();
});

test('Films shows the loading, then the error, then the films', async () => {
  let fail;
  const backend = await planWith({ before: () => new Promise((_resolve, reject) => (fail = reject)) });
  await press(/^Films/);
  const sheet = getSheet('Films of the day');
  expect(sheet.getByText('Loading CGV showtimes…')).toBeOnTheScreen();
  await act(async () => fail(new Error('offline')));
  expect(isInScrollView(sheet.getByText(/CGV showtimes could not be loaded/))).toBe(true);
  backend.before = async () => {};
  fireEvent.press(sheet.getByRole('button', { name: 'Retry' }));
  expect(await sheet.findByText('Showing on this day')).toBeOnTheScreen();
});

test('a 403 is said plainly, and leads to the chain’s site and to another cinema', async () => {
  const atLotte = [X, Y].map((one) => ({ ...one, cinemaId: OLD_TOWN.id }));
  const backend = await planWith(FORBIDDEN, atLotte);
  await screen.findByText(/^CGV does not let this app read its showtimes/);
  await press('Open the CGV site');
  expect(openURL).toHaveBeenCalledWith('https://cgv.co.kr');
  backend.status = 'ok';
  await press('Choose another cinema');
  await press('Lotte Cinema Old Town');
  expect(await findCard('12:20 Y')).toBeOnTheScreen();
});

test('a branch that has left its chain’s list is not blamed on the connection', async () => {
  await planWith({ status: 'failed', httpStatus: 400 });
  await screen.findByText('This cinema is not on the CGV list any more. It may have closed.');
  expect(screen.getByRole('button', { name: 'Choose another cinema' })).toBeOnTheScreen();
});

test('a failure with the backend’s copy shows the error, and the plans as stale', async () => {
  Object.assign(openApp([X, Y]), { status: 'failed', fetchedAt: '2027-01-08T22:55:00.000Z' });
  await plan();
  await findCard('12:20 Y');
  expect(screen.getByText(/CGV is not giving out showtimes right now/)).toBeOnTheScreen();
  expect(screen.getByText(/^Stale: fetched 07:55/)).toBeOnTheScreen();
});

describe('in cinema search', () => {
  test('an empty list keeps the known branches and says so, until Retry brings a whole one', async () => {
    getCinemaListFile('A').save([inventCinema('A', '2', '언덕', 'Hill')]);
    const backend = openApp();
    backend.cinemas.shift();
    await press('Search cinemas');
    expect(backend.requests).toEqual([]);
    await screen.findByText('The list could not be read in full for CGV. Cinemas already known are kept.');
    expect(screen.getByText('Hill')).toBeOnTheScreen();
    backend.cinemas.push(RIVERSIDE);
    await press('Retry');
    await screen.findByText('Riverside');
    expect(screen.queryByText(/Hill|could not be read/)).toBeNull();
  });

  test('a 403 is said plainly, with the chain’s site', async () => {
    Object.assign(openApp(), FORBIDDEN);
    await press('Search cinemas');
    await screen.findByText(/^This app is not allowed to read the cinemas of CGV/);
    expect(screen.getByRole('button', { name: 'Open the CGV site' })).toBeOnTheScreen();
    expect(screen.queryByText(/No cinema matches|connection/)).toBeNull();
  });

  test('the offline message can be scrolled to its Retry', async () => {
    openApp().before = offline;
    await press('Search cinemas');
    expect(isInScrollView(await screen.findByText(/^The cinema list could not be loaded/))).toBe(true);
  });
});
