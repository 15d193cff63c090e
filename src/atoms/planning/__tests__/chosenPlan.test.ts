import { openDay } from '../../../../testing/plannerStore';
import { inventPlan, showing } from '../../../../testing/timetables';
import { loadDayAtom } from '../../snapshots/currentDay';
import { chosenPlanAtom } from '../chosenPlan';

const [X, Y] = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];

test('the chosen plan takes new seats, and is let go when a showing is withdrawn', async () => {
  const { store, backend } = await openDay([X, Y]);
  store.set(chosenPlanAtom, inventPlan(X, Y));
  backend.showings = [X, { ...Y, seatsLeft: 3 }];
  await store.set(loadDayAtom, 'refresh');
  expect(store.get(chosenPlanAtom).showings[1].seatsLeft).toBe(3);

  backend.showings = [X];
  await store.set(loadDayAtom, 'refresh');
  expect(store.get(chosenPlanAtom)).toBeNull();
});
