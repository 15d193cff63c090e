import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import { findCard, openApp, plan, press } from '../../testing/deviceApp';
import { showing } from '../../testing/timetables';

const ON_PASS = { dayPassEligible: true };
const PAIR = [showing('X', '10:00-12:00', ON_PASS), showing('Y', '13:00-14:00', ON_PASS)];

test('each bar stands at its film’s place on the time axis', async () => {
  openApp(PAIR);
  await plan();
  const [track, ...bars] = (await findCard('Y')).findAllByType(Rect).map(({ props }) => props);
  const toShare = (length) => parseFloat(length) / parseFloat(track.width);
  expect(bars.map(({ x, width }) => [toShare(x), toShare(width)])).toEqual([
    [0, 0.5],
    [0.75, 0.25],
  ]);
});

test('a partial reply carries a notice', async () => {
  openApp(PAIR).status = 'partial';
  await plan();
  expect(await screen.findByText(/Some CGV showings could not be read/)).toBeOnTheScreen();
});

test('the day-pass switch keeps only eligible showings, and says so', async () => {
  openApp([...PAIR, showing('Z', '12:30-14:00')]);
  await plan();
  await screen.findByText('2 plans.');
  await press('Back');
  await press(/^Details/);
  await press('One-day pass showings only', 'switch');
  await press('Close');
  await press('Plan');
  await screen.findByText('1 plan.');
  expect(screen.getByText(/unknown pass eligibility are left out/)).toBeOnTheScreen();
});

test.each([
  [320, 254],
  [1180, 544],
])('at %d pt and 200%% text, a film’s title asks for %d pt of its row', async (width, flexBasis) => {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 2 } });
  openApp([showing('X', '10:00-12:00')]);
  await plan();
  await press(/^Films/);
  const row = within(await screen.findByTestId('film-row'));
  expect(row.getByRole('button', { expanded: false })).toHaveStyle({ flexBasis });
});
