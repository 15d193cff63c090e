import { groupByDate } from '../archiveGroups';

test('coming dates lead, nearest first; then past ones, latest first; the newest save tops each', () => {
  const plans = ['07', '11', '09', '08', '09'].map((day, id) => ({
    id,
    date: `2027-01-${day}`,
    savedAt: `2027-01-01T0${id}:00:00Z`,
  }));
  const groups = groupByDate(plans, '2027-01-09');
  expect(groups.map((group) => group.plans.map(({ id }) => id))).toEqual([[4, 2], [1], [3], [0]]);
  expect(groups.map(({ isPast }) => isPast)).toEqual([false, false, true, true]);
});
