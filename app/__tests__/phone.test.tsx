import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, RefreshControl } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';

import { findCard, openApp, openTab, plan, press } from '../../testing/deviceApp';
import { showing } from '../../testing/timetables';
import { tap } from '../../testing/touches';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const DAY = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00'), showing('Z', '14:20-16:00')];

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('with reduced motion, iOS still swipes back from a screen', async () => {
  openApp();
  await plan();
  await settle();
  const swipes = screen.UNSAFE_getAllByType(PanGestureHandler);
  expect(swipes.at(-1).props.enabled).toBe(Platform.OS === 'ios');
});

test('with reduced motion, a screen reader still follows a sheet in and out', async () => {
  const moveFocus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
  openApp();
  const opener = await screen.findByRole('button', { name: /^Details/ });
  tap(opener);
  await settle();
  tap(screen.getByRole('button', { name: 'Close' }));
  await settle();
  const [inside, back] = moveFocus.mock.calls.map(([target]) => target);
  expect(inside.props.children).toBe('Details');
  expect(back === opener).toBe(true);
});

test('a tab does not take the second tap on a sheet’s button', async () => {
  openApp();
  tap(await screen.findByRole('button', { name: /^Details/ }));
  tap(await screen.findByRole('button', { name: 'Close' }));
  await settle();
  tap(screen.getByLabelText('Archive'), { afterMs: 150 });
  expect(screen.queryByText('Save plans from results.')).toBeNull();
  tap(screen.getByLabelText('Archive'));
  expect(await screen.findByText('Save plans from results.')).toBeOnTheScreen();
});

test('a tab keeps its screen, and a tap on the open tab goes to its first', async () => {
  openApp(DAY);
  await plan();
  await findCard('X.*Y.*Z');
  await openTab('Archive');
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { selected: true })).toHaveTextContent(/Archive/);
  await openTab('Plan');
  await settle();
  await findCard('X.*Y.*Z');
  await openTab('Plan');
  await settle();
  expect(screen.getByRole('button', { name: 'Search cinemas' })).toBeOnTheScreen();
});

test('a changed number of plans is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  openApp(DAY);
  await plan();
  await press('2', 'radio');
  expect(announce).toHaveBeenLastCalledWith('2 plans.');
});

test('the spinner shows only for a pull, and stops when its screen is left', async () => {
  const getSpinner = () => screen.UNSAFE_getByType(RefreshControl).props;
  const backend = openApp(DAY);
  await plan();
  await findCard('X.*Y.*Z');
  backend.before = () => new Promise((resolve) => setTimeout(resolve, 5000));

  await press('Refresh');
  expect(getSpinner().refreshing).toBe(false);
  await act(() => jest.advanceTimersByTimeAsync(6000));

  backend.requests.length = 0;
  await act(async () => void getSpinner().onRefresh());
  expect([getSpinner().refreshing, backend.requests.length]).toEqual([true, 1]);
  await openTab('Archive');
  expect(getSpinner().refreshing).toBe(false);
});
