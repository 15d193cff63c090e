import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Rect } from 'react-native-svg';

import { press } from '../../testing/deviceApp';
import { openArchive } from '../../testing/savedPlans';
import { inventPlan, showing } from '../../testing/timetables';

const SHORT = showing('Short', '10:00-10:23');
const Y = showing('Y', '10:40-12:40');
const PLANS = [
  { ...inventPlan(SHORT, Y), seatsReadAt: null },
  {
    ...inventPlan(SHORT, { ...Y, id: 'next door', screen: '2관', seatsLeft: 7 }),
    seatsReadAt: '2027-01-07T12:40:00.000Z',
  },
];

const layOut = (view, layout) => fireEvent(view, 'layout', { nativeEvent: { layout } });
const getFirstBar = (column) => within(column).UNSAFE_getAllByType(Rect)[0].props;

async function compare() {
  await openArchive(PLANS);
  for (const box of await screen.findAllByRole('checkbox')) await userEvent.press(box);
  await press('Compare 2 plans');
  return screen.findAllByTestId('compare-column');
}

test('the showing that differs is marked, with its hall and seats, and a column opens its plan', async () => {
  const columns = await compare();
  const [shared, own] = within(columns[1]).getAllByTestId('compare-label');
  expect(shared).not.toHaveTextContent(/Differs/);
  expect(own).toHaveTextContent(/^Differs.*Screen 2.*7 seats$/);
  expect(columns[1]).toHaveAccessibleName(/Differs: 10:40 Y/);
  await userEvent.press(columns[1]);
  expect(await screen.findByTestId('plan-detail')).toHaveTextContent(/Screen 2/);
});

test('seats say when they were read, as far as that is known', async () => {
  await compare();
  expect(screen.getByText(/^Seats.* before Sat 9 Jan 08:00/)).toBeTruthy();
  expect(screen.getByText(/^Seats as of Thu 7 Jan 21:40/)).toBeTruthy();
});

test('a 23-minute film’s bar grows to hold its label, in step with the other column', async () => {
  const columns = await compare();
  layOut(screen.getAllByTestId('compare-label')[0], { height: 92 });
  expect(columns.map((column) => getFirstBar(column).height)).toEqual([92, 92]);
});

test('bars are drawn in points, and follow a fold', async () => {
  const [column] = await compare();
  for (const width of [170, 300]) {
    layOut(within(column).UNSAFE_getAllByType(Rect)[0], { width });
    expect(getFirstBar(column).width).toBe(width);
  }
});

test.each([
  [390, 844, 1, 0],
  [844, 390, 1, 2],
  [320, 693, 2, 2],
])(
  'at %d×%d and text scale %d, %d headers scroll with the columns',
  async (width, height, fontScale, count) => {
    Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
    await compare();
    expect(within(screen.getByTestId('compare-columns')).queryAllByText('CGV Riverside')).toHaveLength(count);
  },
);
