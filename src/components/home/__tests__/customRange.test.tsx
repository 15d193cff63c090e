import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { Platform } from 'react-native';

import { TimeRangeGroup } from '../TimeRangeGroup';

// The system's picker cannot run here, so a bare element takes its props.
jest.mock('@react-native-community/datetimepicker', () => 'TimePicker');

const queryPicker = () => screen.UNSAFE_queryByType('TimePicker');

function openField(field, preset = 'All day') {
  render(<TimeRangeGroup />, { wrapper: Provider });
  for (const label of [preset, 'Custom', field]) fireEvent.press(screen.getByText(label));
}

function pick(time) {
  fireEvent(queryPicker(), 'valueChange', {}, new Date(`2027-01-01T${time}Z`));
}

test.each([
  ['Latest start', '01:30', '00:00 – 25:30'],
  ['Latest start', '00:00', '00:00 – 24:00'],
  ['Latest start', '05:59', '00:00 – 29:59'],
  ['Latest start', '06:00', '00:00 – 06:00'],
  ['Earliest start', '01:30', '25:30 – 29:59'],
  ['Earliest start', '00:00', '00:00 – 29:59'],
])('%s picked as %s gives %s', (field, time, range) => {
  openField(field);
  pick(time);
  expect(screen.getByText(range)).toBeOnTheScreen();
});

test.each([
  ['Latest start', '09:00', '09:00 – 09:00'],
  ['Earliest start', '20:00', '20:00 – 20:00'],
])('a range never ends before it starts: an afternoon with %s at %s is %s', (field, time, range) => {
  openField(field, 'Afternoon');
  pick(time);
  expect(screen.getByText(range)).toBeOnTheScreen();
});

test.each([
  ['Latest start', ['11:00', '10:00', '11:00', '22:00'], '12:00 – 22:00'],
  ['Earliest start', ['19:00', '02:00', '09:00'], '09:00 – 18:00'],
])('an afternoon keeps its other end when the wheel of %s passes %s', (field, times, range) => {
  openField(field, 'Afternoon');
  for (const time of times) {
    if (!queryPicker()) fireEvent.press(screen.getByText(field));
    pick(time);
  }
  expect(screen.getByText(range)).toBeOnTheScreen();
});

test('a preset between two turns of a wheel is where the second starts from', () => {
  openField('Latest start', 'Afternoon');
  pick('10:00');
  for (const label of ['Evening', 'Custom', 'Latest start']) fireEvent.press(screen.getByText(label));
  pick('22:00');
  expect(screen.getByText('18:00 – 22:00')).toBeOnTheScreen();
});

test('the picker opens on the current time, 29:59 as 05:59, whatever the device’s zone', () => {
  openField('Latest start');
  const { value, timeZoneName } = queryPicker().props;
  expect(timeZoneName).toBe('UTC');
  expect(value.toISOString()).toContain('T05:59');
});

test('after one pick Android’s dialog closes and iOS’s wheel stays', () => {
  openField('Latest start');
  pick('21:00');
  expect(queryPicker() !== null).toBe(Platform.OS === 'ios');
});

test('dismissing the picker closes it and keeps the range', () => {
  openField('Latest start', 'Afternoon');
  fireEvent(queryPicker(), 'dismiss');
  expect(queryPicker()).toBeNull();
  expect(screen.getByText('12:00 – 18:00')).toBeOnTheScreen();
});
