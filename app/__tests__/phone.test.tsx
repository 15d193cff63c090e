import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';

import { openApp, plan } from '../../testing/deviceApp';
import { tap } from '../../testing/touches';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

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
