import { createTimeScale } from '../timeScale';

const AXIS = { start: 600, end: 900 };

test('labels that fit leave the scale even', () => {
  const scale = createTimeScale(AXIS, 2, [{ start: 600, end: 700, height: 150 }]);
  expect([600, 650, 900].map(scale)).toEqual([0, 100, 600]);
});

test('only the minutes of a short film stretch, as far as the neediest label asks', () => {
  const scale = createTimeScale(AXIS, 1, [
    { start: 700, end: 720, height: 80 },
    { start: 710, end: 740, height: 60 },
  ]);
  expect([700, 720, 740, 900].map(scale)).toEqual([100, 180, 220, 380]);
});
