import { screen } from '@testing-library/react-native';

import stored from '@/storage/__tests__/version1/files.json';

import { findCard, openApp, openTab, plan, press } from '../../testing/deviceApp';
import { CACHE, DOCUMENTS, fillDisk, listStored, putInDocuments } from '../../testing/deviceDisk';
import { MORNING, showing } from '../../testing/timetables';

const PAIR = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];
const NO_CONNECTION = /^CGV showtimes could not be loaded/;

/** Starts the app at 08:30 with no connection, and nothing but what is on the disk. */
function startColdOffline() {
  jest.setSystemTime(MORNING + 30 * 60_000);
  openApp().before = async () => Promise.reject(new Error('offline'));
}

async function expectSavedPlan() {
  await openTab('Archive');
  expect(await screen.findByTestId('archive-row')).toHaveTextContent(/Riverside.*2 films/);
  expect(screen.queryByText(/kept aside/)).toBeNull();
}

test('a cold start offline has the cinemas, the settings, the day and the saved plan', async () => {
  openApp([...PAIR, showing('Z', '12:05-14:00')]);
  await press('Search cinemas');
  await press('Megabox Harbour in my cinemas', 'checkbox');
  await press('CGV Riverside');
  await press('Plan');
  await press('Save to archive');
  await press('Shorter break');
  await findCard('12:05 Z');
  screen.unmount();
  expect(listStored(CACHE)).toEqual(['cinemas.A', 'cinemas.B', 'cinemas.C', 'snapshot.2027-01-09.A-1']);
  expect(listStored(DOCUMENTS)).toEqual(['favourites', expect.stringMatching(/^plan\./), 'planner-state']);

  startColdOffline();
  expect(await screen.findByRole('radio', { name: 'Megabox Harbour' })).toBeOnTheScreen();
  await plan();
  await findCard('12:05 Z');
  await screen.findByText(NO_CONNECTION);
  expect(screen.getByText(/^Stale: fetched 08:00/)).toBeOnTheScreen();
  await expectSavedPlan();
});

test('a cold start offline opens what 1.0 stored', async () => {
  for (const [name, contents] of Object.entries(stored)) putInDocuments(`${name}.a.json`, contents);
  startColdOffline();
  await press('극장 검색');
  await press('CGV 강변나루');
  await press('일정 짜기');
  await screen.findByText('일정 1개.');
  expect(screen.getByText(/^08:00 기준의 지난 정보예요/)).toBeOnTheScreen();
  expect(listStored(CACHE)).toEqual(['cinemas.A', 'snapshot.2027-01-09.A-1']);
});

test('a plan is saved though the cache has filled the disk, and outlasts the cache folder', async () => {
  const early = Array.from({ length: 10 }, (_, film) => showing(`F${film}`, '07:00-07:50'));
  openApp([...PAIR, ...early]);
  await plan();
  await findCard('12:20 Y');
  fillDisk();
  await press('Save to archive');
  await screen.findByText('Saved to the archive.');
  await findCard('12:20 Y');
  screen.unmount();

  CACHE.delete();
  startColdOffline();
  await press('Plan');
  await screen.findByText(NO_CONNECTION);
  await expectSavedPlan();
});
