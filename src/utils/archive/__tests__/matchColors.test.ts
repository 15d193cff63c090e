import { showing } from '../../../../testing/timetables';
import { matchColors } from '../matchColors';

const plan = (colors) => ({
  showings: Object.keys(colors).map((title) => showing(title, '10:00-12:00')),
  colorIndexes: Object.values(colors),
});

test('side by side, a title has one colour, and no other title has it', () => {
  const matched = matchColors([plan({ '소금과 눈': 1, 궤도: 0 }), plan({ 소금과눈: 0, 여름: 1, 호랑이: 5 })]);
  expect(matched.map(({ colorIndexes }) => colorIndexes)).toEqual([
    [1, 0],
    [1, 2, 5],
  ]);
});
