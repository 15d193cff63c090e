import { inventCinema } from '../../../../testing/timetables';
import { searchCinemas } from '../cinemaSearch';

const CINEMAS = [
  inventCinema('A', '1', '용산 나루', 'Yongsan Ferry'),
  inventCinema('B', '2', '강서', 'Gangseo'),
];

test.each([
  '용산나루',
  ' 용산 ',
  '용산'.normalize('NFD'),
  '용사',
  'ㅇㅅ',
  'YONGSAN ferry',
  'cgv',
  'CGV용산',
  'cgv ㅇㅅ',
])('%p finds only 용산', (text) => {
  expect(searchCinemas(CINEMAS, text).map(({ id }) => id)).toEqual(['A:1']);
});
