import { listPlans, openDay } from '../../../../testing/plannerStore';
import { showing } from '../../../../testing/timetables';
import { resultViewAtom } from '../tuning';

test.each([
  ['mostFilms', 'B C D'],
  ['leastWait', 'C D'],
  ['earliestStart', 'A D'],
  ['earliestEnd', 'B E'],
])('sorted by %s, the list opens with %s', async (sort, first) => {
  const { store } = await openDay([
    showing('A', '09:00-14:30'),
    showing('B', '10:00-12:00'),
    showing('C', '13:00-15:00'),
    showing('D', '15:10-18:00'),
    showing('E', '14:00-16:00'),
  ]);
  store.set(resultViewAtom, { ...store.get(resultViewAtom), sort });
  expect(listPlans(store)[0]).toBe(first);
});
