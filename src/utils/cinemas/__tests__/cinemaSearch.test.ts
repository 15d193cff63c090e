import { inventCinema } from '../../../../testing/timetables';
import { groupByRegion, searchCinemas } from '../cinemaSearch';

const [CAPITAL, SOUTH_EAST] = ['경기·인천', '부산·대구·경상'];

// Worse matches stand before better ones, so that only ranking can put them in order.
const CINEMAS = [
  ['A', '용산 나루'],
  ['A', '강남'],
  ['A', '마곡나루'],
  ['A', '왕십리'],
  ['A', '서면', undefined, SOUTH_EAST],
  ['B', '강서', 'West River Café'],
  ['B', '가양'],
  ['B', '강동', 'Kangdong'],
  ['B', '용산'],
  ['B', '건대입구'],
  ['C', '상암벌판'],
  ['C', '신목동'],
  ['C', '목동언덕'],
  ['C', '목동'],
  ['C', '서수원', undefined, CAPITAL],
  ['C', '수원역', undefined, CAPITAL],
  ['C', '수원', undefined, CAPITAL],
  ['C', '동부산', undefined, SOUTH_EAST],
  ['B', '부산본점', undefined, SOUTH_EAST],
].map(([chain, name, nameEn, region = '서울'], code) => ({
  ...inventCinema(chain, `${code}`, name, nameEn),
  region,
}));

function find(text) {
  const { named, others } = searchCinemas(CINEMAS, text);
  return [...named, ...others].map(({ name }) => name);
}

describe.each([
  ['용산 나루', ['용산나루', ' 용산  나루 ', '나루 용산', '용산나루'.normalize('NFD'), 'ㅇㅅㄴㄹ']],
  [
    '용산 나루',
    ['용산cgv', 'CGV용산', 'ＣＧＶ 용산', '용산 씨지비', 'cgv ㅇㅅㄴ', 'ㅇㅅㄴcgv', 'cgv yongsan'],
  ],
  ['건대입구', ['건ㄷ', '건댕', '건대이', '건대입ㄱ', '건대입구역', '롯시 건대', '롯데ㄱㄷㅇㄱ', 'geondae']],
  ['건대입구', ['건디', '건다', '건대입그', '건대입ㄱㆍ']],
  ['가양', ['롯데가양', '가양롯데', '롯데시네마 가양점', '가양점 롯데 시네마', 'gayang lotte cinema']],
  ['상암벌판', ['상암메가박스', '메박상암', '상암 메박', 'ㅁㄱㅂㅅ ㅅㅇㅂ']],
  ['강남', ['강남점', '강남 점', '강남역', '강남역점', '강남역cgv', 'Gangnam Station']],
  ['서면', ['부산 서면', '부산서면', '서면 부산', '부산 cgv 서면', 'busan seomyeon']],
  ['강동', ['gangdong', 'KANGDONG']],
  ['강서', ['강서', 'west cafe', 'river café']],
  ['마곡나루', ['magok', 'magongnaru']],
  ['왕십리', ['wangsimni', 'wangsipri']],
])('only %s is found by', (name, texts) => {
  test.each(texts)('%p', (text) => expect(find(text)).toEqual([name]));
});

test.each([
  ['롯시', { chain: 'B' }],
  ['메박', { chain: 'C' }],
  ['씨지비', { chain: 'A' }],
  ['lotte cinema', { chain: 'B' }],
  ['서울', { region: '서울' }],
  ['Seoul', { region: '서울' }],
  ['경기도', { region: CAPITAL }],
  ['경남', { region: SOUTH_EAST }],
  ['서울 메가박스', { chain: 'C', region: '서울' }],
  [' ', {}],
])('%p lists all of %j, unranked', (text, wanted) => {
  const others = CINEMAS.filter((cinema) => Object.keys(wanted).every((key) => cinema[key] === wanted[key]));
  expect(searchCinemas(CINEMAS, text)).toEqual({ named: [], others });
});

test.each([
  ['목동', ['목동', '목동언덕', '신목동']],
  ['메가박스 목동점', ['목동', '목동언덕', '신목동']],
  ['수원', ['수원', '수원역', '서수원']],
  ['suwon', ['수원', '수원역', '서수원']],
  ['수원역', ['수원역', '수원', '서수원']],
  ['부산', ['부산본점', '동부산', '서면']],
  ['ㅂㅅ', ['부산본점', '동부산']],
  ['ㅄ', ['부산본점', '동부산']],
  ['서울 서면', []],
  ['메가박스 가양', []],
  ['없는곳', []],
])('%p ranks %j', (text, names) => {
  expect(find(text)).toEqual(names);
});

test('regions are grouped in their order, with an unknown one last', () => {
  const cinemas = ['섬', SOUTH_EAST, '서울', SOUTH_EAST].map((region) => ({ ...CINEMAS[0], region }));
  const sizes = groupByRegion(cinemas).map(({ region, cinemas }) => `${region} ${cinemas.length}`);
  expect(sizes).toEqual(['서울 1', `${SOUTH_EAST} 2`, '섬 1']);
});
