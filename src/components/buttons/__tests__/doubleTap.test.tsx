import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { tap } from '../../../../testing/touches';
import { Stepper } from '../../forms/Stepper';
import { Tappable } from '../Tappable';

/** Taps a control, puts `next` in its place, and presses that with `second`. Returns whether it acted. */
function tapTwice(first, next, second) {
  const onPress = jest.fn();
  render(<Tappable testID="control" {...first} onPress={onPress} />, { wrapper: View });
  tap(screen.getByTestId('control'));
  const { key, ...props } = next;
  screen.rerender(<Tappable key={key} testID="control" {...props} onPress={onPress} />);
  tap(screen.getByTestId('control'), second);
  return onPress.mock.calls.length === 2;
}

const again = { afterMs: 150 };
const SWITCH = { role: 'switch', 'aria-label': 'Lunch' };

test.each([
  ['the same button', {}, {}, again],
  ['a button that took its place, a little aside', {}, { key: 'next' }, { afterMs: 390, x: 20 }],
  ['a switch that took its place', SWITCH, { ...SWITCH, key: 'next' }, again],
  ['a recycled switch', SWITCH, { ...SWITCH, 'aria-label': 'Dinner' }, again],
])('a second tap does nothing on %s', (_name, first, next, second) => {
  expect(tapTwice(first, next, second)).toBe(false);
});

test.each([
  ['on the same switch', SWITCH, SWITCH, again],
  ['after a look at the screen', {}, { key: 'next' }, { afterMs: 410 }],
  ['on the next control along', {}, { key: 'next' }, { ...again, x: 44 }],
  ['by keyboard or screen reader', {}, { key: 'next' }, { ...again, hasTouch: false }],
])('a second press acts %s', (_name, first, next, second) => {
  expect(tapTwice(first, next, second)).toBe(true);
});

test('a stepper takes every rapid tap', async () => {
  const onChange = jest.fn();
  const labels = { group: 'Seats', less: 'Fewer', more: 'More' };
  render(<Stepper value={6} choices={[4, 6, 8, 10]} text="6" labels={labels} onChange={onChange} />);
  for (const afterMs of [1000, 100, 100]) tap(await screen.findByLabelText('More'), { afterMs });
  expect(onChange.mock.calls).toEqual([[8], [8], [8]]);
});
