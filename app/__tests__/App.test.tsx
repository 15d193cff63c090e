import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import stored from '@/storage/__tests__/version1/files.json';
import { listFiles, writeFile } from '@/storage/files/disk';
import * as planSentence from '@/utils/plans/planSentence';

import { findCard, openApp, plan, press } from '../../testing/deviceApp';
import { showing } from '../../testing/timetables';

const PAIR = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];

test('choosing a cinema and pressing Plan shows a plan', async () => {
  const backend = openApp(PAIR);
  await plan();
  expect(await findCard('12:20 Y')).toHaveTextContent(/10:00 – 14:00/);
  expect(backend.requests.at(-1)).toMatch(/\/chains\/A\/showings\?cinemaId=A%3A1&date=2027-01-09$/);
});

async function planWithReplyAfter(delayMs, reply) {
  const backend = openApp(PAIR);
  await press('Search cinemas');
  await press('CGV Riverside');
  const before = () => new Promise((resolve) => setTimeout(resolve, delayMs));
  Object.assign(backend, { requests: [], before }, reply);
  fireEvent.press(screen.getAllByRole('button', { name: 'Plan' })[0]);
  return backend;
}

test.each([
  [50, false],
  [300, true],
])('a reply after %d ms is asked for at the tap, and shows a spinner: %s', async (delayMs, hasSpinner) => {
  const backend = await planWithReplyAfter(delayMs);
  expect(backend.requests).toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(delayMs - 1));
  expect(screen.queryByText('Loading CGV showtimes…') !== null).toBe(hasSpinner);
  await findCard('12:20 Y');
  expect(backend.requests).toHaveLength(1);
});

test('a reply that fails before Results open is not asked for again until the next Plan', async () => {
  const backend = await planWithReplyAfter(0, { status: 'failed' });
  await screen.findByRole('button', { name: 'Retry' });
  expect(backend.requests).toHaveLength(1);
  await press('Back');
  backend.status = 'ok';
  await press('Plan');
  await findCard('12:20 Y');
});

test('tuning changes the plans without a request', async () => {
  const backend = openApp(PAIR);
  backend.showings = [...PAIR, showing('Z', '12:05-14:00')];
  await plan();
  await screen.findByText('1 plan.');
  backend.requests = [];
  await press('Shorter break');
  await findCard('12:05 Z');
  expect(backend.requests).toEqual([]);
});

test('pulling the list down makes one request and shows its plans', async () => {
  const backend = openApp(PAIR);
  await plan();
  await findCard('12:20 Y');
  backend.requests = [];
  backend.showings = [PAIR[0], showing('Z', '15:00-17:00')];
  fireEvent(screen.getByTestId('plan-list').findByType(RefreshControl), 'refresh');
  await findCard('15:00 Z');
  expect(backend.requests).toHaveLength(1);
});

test('a Korean device starts in Korean', async () => {
  openApp(PAIR, 'ko');
  await press('극장 검색');
  await press('CGV 강변나루');
  await press('일정 짜기');
  expect(await screen.findByText('일정 1개.')).toBeOnTheScreen();
});

test('a crash shows a message, and its button leads back to Home', async () => {
  const crash = new Error('A card cannot be drawn.');
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(planSentence, 'createPlanSentence').mockImplementation(() => {
    throw crash;
  });
  openApp(PAIR);
  await plan();
  await screen.findByText('Something went wrong. Your saved plans are safe.');
  expect(log.mock.calls.flat()).toContain(crash);
  await press('Back to the planner');
  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeOnTheScreen();
  expect(screen.getByText('Starting between')).toBeOnTheScreen();
});

test('starting the app deletes the snapshots of past dates', async () => {
  writeFile('snapshot.2027-01-08.A-1.a.json', JSON.stringify(stored['snapshot.2027-01-09.A-1']));
  openApp();
  await screen.findByText('Starting between');
  expect(listFiles()).toEqual([]);
});
