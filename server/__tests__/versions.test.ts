import { pick, readDay } from './harness';

async function readRow(chain, raw) {
  return (await readDay(chain, [{ raw }])).showings[0];
}

test.each([
  ['A', { movkndDsplNm: 'IMAX 2D', tcscnsGradCd: '03', tcscnsGradNm: '아이맥스' }, 'IMAX 2D', undefined],
  ['A', { tcscnsGradCd: '03', tcscnsGradNm: '아이맥스' }, '아이맥스 2D', 'IMAX 2D'],
  ['A', { sascnsGradCd: '03', sascnsGradNm: '골드클래스' }, '골드클래스 2D', 'Gold Class 2D'],
  ['B', { ScreenDivisionNameKR: '샤롯데' }, '샤롯데 2D', 'Charlotte 2D'],
  ['B', { ScreenDivisionNameKR: '수퍼 S', ScreenDivisionNameUS: '(US)수퍼 S' }, '수퍼 S 2D', 'Super S 2D'],
  [
    'B',
    { ScreenDivisionNameKR: '씨네패밀리', ScreenDivisionNameUS: 'Famly' },
    '씨네패밀리 2D',
    'Cine Family 2D',
  ],
  ['B', { ScreenDivisionNameKR: '구름석', ScreenDivisionNameUS: 'Cloud' }, '구름석 2D', 'Cloud 2D'],
  ['B', { ScreenDivisionNameKR: '구름석' }, '구름석 2D', undefined],
  ['B', { FourDTypeNameKR: '4D' }, '4D 2D', undefined],
  ['C', { theabKindCd: 'TBS' }, '더부티크 스위트 2D', 'The Boutique Suite 2D'],
  ['C', { theabKindCd: 'NEW', theabExpoNm: 'SKY DOME 2관[Laser]' }, 'SKY DOME 2D', undefined],
  ['C', { playKindNm: '2D ATMOS' }, '2D ATMOS', undefined],
])('at chain %s, %j is the special %s', async (chain, raw, format, formatEn) => {
  const showing = await readRow(chain, raw);
  expect([showing.format, showing.formatEn, showing.specialHall]).toEqual([format, formatEn, true]);
});

test.each([
  ['A', { movkndDsplNm: '3D' }, '3D', undefined],
  ['A', { sbtdivNm: '자막', videoAddexpCdNm: '응원상영' }, '2D(자막) 응원상영', '2D(Subtitled) Cheer-along'],
  ['A', { movNm: '종이 달(무대 인사)', videoAddexpCdNm: '무대인사' }, '2D 무대인사', '2D Stage Greeting'],
  ['B', { MovieNameKR: '[GV] 종이 달(우리말 녹음)' }, '2D(더빙) GV', '2D(Dubbed) GV'],
  ['B', { AccompanyTypeNameKR: '일반' }, '2D', undefined],
  ['B', { ScreenDivisionNameKR: '아르떼', ScreenDivisionNameUS: 'Arte' }, '아르떼 2D', 'Arte 2D'],
  ['C', { theabKindCd: 'CFT' }, '2D', undefined],
  ['C', { eventDivCdNm: '시사회' }, '2D 시사회', '2D Preview'],
  ['C', { movieNm: '[무대인사] 종이 달', eventDivCdNm: '무대인사' }, '2D 무대인사', '2D Stage Greeting'],
  ['C', { movieNm: '[메가토크] (더빙) 종이 달 [2부]' }, '2D(더빙) 메가토크', '2D(Dubbed) 메가토크'],
  ['C', { movieNm: '[오페라] 종이 달', rpstMovieNm: '[오페라] 종이 달' }, '2D', undefined],
])('at chain %s, %j is the ordinary %s', async (chain, raw, format, formatEn) => {
  const showing = await readRow(chain, raw);
  expect([showing.format, showing.formatEn, showing.specialHall]).toEqual([format, formatEn, undefined]);
});

test('an event that only the title names leaves the day pass unknown', async () => {
  expect(await readRow('A', { movNm: '종이 달(GV)' })).toMatchObject({
    filmTitle: '종이 달',
    dayPassEligible: null,
  });
});

test('a format has one English name, whatever each of its rows gives', async () => {
  const rows = [null, 'Cloud', 'CLOUD', null].map((ScreenDivisionNameUS, screen) => ({
    screen,
    raw: { ScreenDivisionNameKR: '구름석', ScreenDivisionNameUS },
  }));
  expect(pick((await readDay('B', rows)).showings, 'formatEn')).toEqual(Array(4).fill('CLOUD 2D'));
});

test.each([
  ['A', { scnsNm: '구름은행관', scnsEnm: 'CLOUD BANK' }, 'CLOUD BANK'],
  ['A', { scnsNm: '구름은행관', scnsEnm: null }, undefined],
  ['A', { scnsNm: 'IMAX관', scnsEnm: null }, 'IMAX'],
  ['A', { scnsNm: '2관 (리클라이너,Laser)', scnsEnm: 'CINEMA 2' }, 'Screen 2 (Recliner,Laser)'],
  ['B', { ScreenNameKR: '샤롯데', ScreenNameUS: 'CINEMA 1' }, 'Charlotte'],
  ['B', { ScreenNameKR: '구름관', ScreenNameUS: 'Cloud' }, 'Cloud'],
  ['C', { theabExpoNm: '컴포트 6관', theabEngNm: 'COMFORT 6' }, 'COMFORT 6'],
  ['C', { theabExpoNm: '1관[Laser]', theabEngNm: '1' }, 'Screen 1[Laser]'],
])('at chain %s, the screen %j is %j in English', async (chain, raw, screenEn) => {
  expect((await readRow(chain, raw)).screenEn).toBe(screenEn);
});
