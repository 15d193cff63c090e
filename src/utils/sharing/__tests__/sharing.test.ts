import { ENGLISH } from '../../../../testing/plannerStore';
import { inventCinema, inventPlan, showing } from '../../../../testing/timetables';
import { createFileName } from '../fileName';
import { createPlanText } from '../planText';
import { describeSmallHours } from '../smallHours';

const nameFile = (name) =>
  createFileName({ ...inventPlan(), cinema: inventCinema('A', '1', name, name) }, ENGLISH);

test.each([
  ['2D(자막)', 'X (2D Subtitled)'],
  ['(4DX) 3D(더빙)[GV]', 'X (4DX 3D Dubbed GV)'],
  ['', 'X'],
])('the format “%s” is copied as %s', (format, line) => {
  const text = createPlanText(inventPlan(showing('X', '10:00-12:00', { format })), ENGLISH);
  expect(text.split('\n')[1]).toBe(`10:00–12:00 ${line}`);
});

test.each([
  ['21:00-23:59', null],
  ['22:00-24:00', 'Ends Sunday 12:00 a.m.'],
  ['24:00-25:50', 'Sunday 12:00–1:50 a.m.'],
  ['29:05-31:00', 'Sunday 5:05–7:00 a.m.'],
])('a Saturday’s %s reads as %s', (times, words) => {
  expect(describeSmallHours(showing('X', times), ENGLISH)).toBe(words);
});

test.each([
  ['Old Town (East)', 'Old-Town-East'],
  ['../a\\b:c?\n\u202Egnp.exe', 'a-b-c-gnp-exe'],
  ['용산'.normalize('NFD'), '용산'],
])('the cinema %j stays text in a file name', (name, part) => {
  expect(nameFile(name)).toBe(`films-2027-01-09-CGV-${part}`);
});

test('the longest file name fits a file system', () => {
  expect(Buffer.byteLength(`${nameFile('극'.repeat(500))}.png`)).toBeLessThanOrEqual(255);
});
