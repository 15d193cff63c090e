import { moveRangeEnd } from '../timeRange';

test('a latest start of 01:00, after an earliest of 20:00, is the night after', () => {
  const evening = { timeFrom: 20 * 60, timeTo: 23 * 60 };
  expect(moveRangeEnd(evening, 'timeTo', 60)).toEqual({ timeFrom: 20 * 60, timeTo: 25 * 60 });
});
