import { inventPlan, showing } from '../../../../testing/timetables';
import { findCopyDifference, listDifferingIds } from '../differences';

const [X, Y, Z, V, W] = [...'XYZVW'].map((film) => showing(film, '10:00-12:00'));
const LUNCH = { kind: 'lunch', gap: 1, start: 720, end: 780 };

test.each([{ end: '2027-01-09T12:10' }, { format: 'IMAX' }, { screen: '2관' }, { soldOut: true }])(
  'a saved copy differs once a showing has %j',
  (change) => {
    const difference = findCopyDifference(inventPlan(X, Y), inventPlan(X, { ...Y, ...change }));
    expect(difference).toEqual({ showings: [Y], hasOtherMeals: false });
  },
);

test('a new meal is a difference; fewer seats and a meal’s minutes running out are not', () => {
  const copy = { ...inventPlan(X, Y), meals: [LUNCH] };
  expect(findCopyDifference(inventPlan(X, Y), copy)).toEqual({ showings: [], hasOtherMeals: true });
  const later = { ...inventPlan(X, { ...Y, seatsLeft: 3 }), meals: [{ ...LUNCH, start: 730 }] };
  expect(findCopyDifference(copy, later)).toBeNull();
});

test('showings are marked only among plans that share one', () => {
  const plans = [inventPlan(X, Y), inventPlan(X, Z), inventPlan(V, W)];
  expect(plans.map((plan) => listDifferingIds(plan, plans))).toEqual([[Y.id], [Z.id], []]);
});
