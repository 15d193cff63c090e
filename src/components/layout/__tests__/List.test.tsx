import '../../../../testing/deviceApp';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { List } from '../List';

const ROWS = Array.from({ length: 100 }, (_, index) => index);

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const countRows = () => screen.getAllByText(/^row/).length;

// Rows are 100 pt high, and nine reach into the 844 pt window.
test('a list draws only the rows in view until it is scrolled', async () => {
  render(<List subject="" data={ROWS} renderItem={({ item }) => <Text>row {item}</Text>} />);
  await settle();
  expect(countRows()).toBe(9);

  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: 10 }, contentSize: size, layoutMeasurement: size },
  });
  await settle();
  expect(countRows()).toBe(10);
});
