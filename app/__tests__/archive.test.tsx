import { act, screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { readSavedPlans } from '@/storage/archiveFiles';

import { openApp, openTab, plan, press } from '../../testing/deviceApp';
import { openArchive } from '../../testing/savedPlans';
import { DATE, inventPlan, showing } from '../../testing/timetables';

const X = showing('X', '10:00-12:00');
const Y = showing('Y', '12:20-14:00');

function planFrom(start, date = DATE) {
  return {
    ...inventPlan(showing('X', `${start}-15:00`, { date }), showing('Y', '15:20-17:00', { date })),
    date,
  };
}

async function swipe(translationX, state = State.END) {
  const moves = [{ state: State.BEGAN }, { state: State.ACTIVE }, { translationX }, { state, translationX }];
  await screen.findByTestId('archive-row');
  await act(async () => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, moves));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function saveThenLengthen() {
  const backend = openApp([X, Y]);
  await plan();
  await press('Save to archive');
  backend.showings = [X, showing('Y', '12:20-14:10')];
  await press('Refresh');
}

test('only a plan whose date has passed is greyed', async () => {
  await openArchive([planFrom('10:00', '2027-01-08'), planFrom('11:00')]);
  expect((await screen.findByText('10:00 – 17:00')).props.className).toContain('text-secondary');
  expect(screen.getByText('11:00 – 17:00').props.className).toContain('text-accent');
});

test('plans that differ only in one start or one hall have different rows', async () => {
  const middles = [Y, showing('Y', '12:30-14:10'), { ...Y, id: 'next door', screen: '2관' }];
  await openArchive(middles.map((middle) => inventPlan(X, middle, showing('Z', '15:00-17:00'))));
  const rows = await screen.findAllByTestId('archive-row');
  expect(rows[0]).toHaveTextContent(/12:20 Y · 2D · Screen 1/);
  expect(rows[1]).toHaveTextContent(/12:30 Y · 2D · Screen 1/);
  expect(rows[2]).toHaveTextContent(/12:20 Y · 2D · Screen 2/);
  expect(screen.getAllByRole('checkbox', { name: /Screen 2/ })).toHaveLength(1);
});

test('Compare takes three plans at most, and afterwards the choice starts afresh', async () => {
  const starts = ['10:00', '11:00', '12:00', '13:00'];
  await openArchive(starts.map((start) => planFrom(start)));
  for (const start of starts) await press(new RegExp(start), 'checkbox');
  await press('Compare 3 plans');
  expect(await screen.findAllByTestId('compare-column')).toHaveLength(3);
  await press('Back');
  await press(/13:00/, 'checkbox');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/13:00/);

  await press('Clear the ticks');
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  expect(screen.getByText('Tick 2 or 3 to compare')).toBeEnabled();
});

test('only a long swipe that is let go deletes a plan, and Undo brings it back', async () => {
  await openArchive([inventPlan(X, Y)]);
  await swipe(-60);
  await swipe(-200, State.CANCELLED);
  expect(readSavedPlans()).toHaveLength(1);
  await swipe(-200);
  expect(readSavedPlans()).toHaveLength(0);
  await press('Undo');
  expect(screen.getAllByTestId('archive-row')).toHaveLength(1);
});

test('a row whose plan could not be deleted comes back, and still opens', async () => {
  await openArchive([inventPlan(X, Y)]);
  jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
    throw new Error('read-only');
  });
  await swipe(-200);
  await press(/12:20 Y/);
  expect(await screen.findByTestId('plan-detail')).toBeTruthy();
});

test('saving again says that the saved copy differs; only Replace changes it, with Undo', async () => {
  const listEnds = () => readSavedPlans().map(({ showings }) => showings[1].end.slice(-5));
  await saveThenLengthen();
  await press('Saved in archive');
  await screen.findByText('Already saved, but the saved copy differs.');
  expect(listEnds()).toEqual(['14:00']);

  await press(/films from/);
  await screen.findByText(/^The saved copy differs. It has: 12:20–14:00 Y/);
  await press('Replace the saved copy');
  expect(listEnds()).toEqual(['14:10']);
  expect(screen.queryByText(/saved copy differs/)).toBeNull();
  await press('Undo');
  expect(listEnds()).toEqual(['14:00']);
});

test('the row of a plan that has changed says so', async () => {
  await saveThenLengthen();
  await openTab('Archive');
  expect(within(await screen.findByTestId('archive-row')).getByText(/has changed/)).toBeTruthy();
});
