import { z } from 'zod';

import * as field from '../fields';
import type { ChainRequest, Reader } from '../reader';
import { keepIfEnglish, toFormat, toSeatsLeft, toTitles } from '../rowRules';

const OTHER_PREMIUM_HALL = '특별관';
const HALLS = new Map([
  ['', ''],
  ['NOR', ''],
  ['CFT', ''],
  ['DBC', 'Dolby Cinema'],
  ['MX', 'Atmos'],
  ['MX4D', 'MX4D'],
  ['TBQ', '더 부티크'],
  ['TBS', '더 부티크 스위트'],
]);

const cinemaRowSchema = z.object({
  brchNo: field.branchCode,
  brchNm: field.text,
  brchEngNm: field.optionalText,
  areaCdNm: field.optionalText,
  brchBokdUnableAt: field.optionalCode,
});

const showingRowSchema = z.object({
  brchNo: field.branchCode,
  playDe: field.date,
  rpstMovieNo: field.text,
  rpstMovieNm: field.text,
  movieEngNm: field.optionalText,
  playKindNm: field.optionalText,
  theabKindCd: field.optionalCode,
  theabNo: field.optionalText,
  theabExpoNm: field.text,
  playStartTime: field.startTime,
  playEndTime: field.endTime,
  moviePlayTime: field.count,
  restSeatCnt: field.count,
  totSeatCnt: field.count,
  bokdAbleAt: field.optionalCode,
});

function createRequest(date: string, keys: Record<string, string | number>): ChainRequest {
  const filters = { arrMovieNo: '', areaCd1: '', theabKindCd1: '', movieNo1: '', sellChnlCd: '' };
  return {
    path: '/on/oh/ohb/SimpleBooking/selectBokdList.do',
    body: {
      type: 'application/json',
      text: JSON.stringify({ playDe: field.toCompactDate(date), ...filters, ...keys }),
    },
  };
}

export const megabox: Reader = {
  isSuccess: z.object({ statCd: field.text }).transform(({ statCd }) => statCd === '0'),

  cinemas: {
    createRequest: (today) => createRequest(today, { onLoad: 'Y' }),
    rows: z.object({ areaBrchList: field.list }).transform(({ areaBrchList }) => areaBrchList),
    row: cinemaRowSchema.transform((row) =>
      row.brchBokdUnableAt === 'Y'
        ? null
        : {
            branchCode: row.brchNo,
            name: row.brchNm,
            nameEn: keepIfEnglish(row.brchEngNm),
            region: row.areaCdNm,
          },
    ),
  },

  showings: {
    createRequest: ({ branchCode }, date) => createRequest(date, { brchNo1: branchCode, brchNoListCnt: 1 }),
    rows: z.object({ movieFormList: field.list }).transform(({ movieFormList }) => movieFormList),
    row: showingRowSchema.transform((row) => ({
      branchCode: row.brchNo,
      date: row.playDe,
      filmId: row.rpstMovieNo,
      ...toTitles(row.rpstMovieNm, row.movieEngNm),
      format: toFormat(row.playKindNm, [HALLS.get(row.theabKindCd) ?? OTHER_PREMIUM_HALL]),
      screenId: row.theabNo || row.theabExpoNm,
      screen: row.theabExpoNm,
      start: row.playStartTime,
      end: row.playEndTime,
      runtimeMin: row.moviePlayTime,
      seatsLeft: toSeatsLeft(row.restSeatCnt, row.bokdAbleAt !== 'N'),
      seatsTotal: row.totSeatCnt,
      dayPassEligible: null,
    })),
  },
};
