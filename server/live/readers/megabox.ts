import { z } from 'zod';

import { keepIfEnglish } from '../../rows/english';
import type { ShowingRow } from '../../rows/showingRow';
import * as field from '../fields';
import type { ChainRequest, Reader } from '../reader';
import { describeVersion } from '../versions';

const TITLE_PREFIXES = /\s*[[(]([^\])]*)[\])]/gy;
const OTHER_PREMIUM_HALL = '특별관';
const HALLS = new Map([
  ['', ''],
  ['NOR', ''],
  ['CFT', ''],
  ['DBC', 'Dolby Cinema'],
  ['MX', 'Atmos'],
  ['MX4D', 'MX4D'],
  ['TBQ', '더부티크'],
  ['TBS', '더부티크 스위트'],
  ['RCL', '리클라이너'],
  ['DVA', 'Dolby Vision+Atmos'],
  ['LUMINEON', 'MEGA LED'],
]);

const cinemaRowSchema = z.object({
  brchNo: field.branchCode,
  brchNm: field.text,
  brchEngNm: field.optionalText,
  areaCd: field.optionalCode,
  areaCdNm: field.optionalText,
  brchBokdUnableAt: field.optionalCode,
});

const showingRowSchema = z.object({
  brchNo: field.branchCode,
  playDe: field.date,
  rpstMovieNo: field.text,
  rpstMovieNm: field.text,
  movieNm: field.optionalText,
  movieEngNm: field.optionalText,
  playKindNm: field.optionalText,
  eventDivCdNm: field.optionalText,
  theabKindCd: field.optionalCode,
  theabNo: field.optionalText,
  theabExpoNm: field.text,
  theabEngNm: field.optionalText,
  playStartTime: field.startTime,
  playEndTime: field.endTime,
  moviePlayTime: field.count,
  restSeatCnt: field.count,
  totSeatCnt: field.count,
  bokdAbleAt: field.optionalCode,
});

type MegaboxRow = z.infer<typeof showingRowSchema>;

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

/** A kind of hall that is new to us goes by the name on its door, less the number. */
function nameHall({ theabKindCd, theabExpoNm }: MegaboxRow): string {
  return (
    HALLS.get(theabKindCd) ?? (theabExpoNm.replace(/\s*(\d+[관호]|[[(].*)/g, '').trim() || OTHER_PREMIUM_HALL)
  );
}

/** What a version's title has in brackets before it, and the film's own title lacks. */
function findPrefixes({ movieNm, rpstMovieNm }: MegaboxRow): string[] {
  return [...movieNm.matchAll(TITLE_PREFIXES)]
    .filter(([brackets]) => !rpstMovieNm.includes(brackets.trim()))
    .flatMap(([, content]) => content!.trim().split(/\s*,\s*/));
}

function toShowingRow(row: MegaboxRow): ShowingRow {
  const hall = nameHall(row);
  return {
    branchCode: row.brchNo,
    date: row.playDe,
    filmId: row.rpstMovieNo,
    ...describeVersion({
      title: row.rpstMovieNm,
      titleEn: row.movieEngNm,
      projection: row.playKindNm,
      halls: [hall],
      isSpecialHall: hall !== '',
      tags: [row.eventDivCdNm, ...findPrefixes(row)],
    }),
    screenId: row.theabNo || row.theabExpoNm,
    screen: row.theabExpoNm,
    screenEn: row.theabEngNm,
    start: row.playStartTime,
    end: row.playEndTime,
    runtimeMin: row.moviePlayTime,

    // Megabox does not say why a showing is off sale, so with no seats left it is sold out.
    seatsLeft: row.bokdAbleAt === 'N' && row.restSeatCnt !== 0 ? null : row.restSeatCnt,
    seatsTotal: row.totSeatCnt,
    dayPassEligible: null,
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
            regionCode: row.areaCd,
          },
    ),
  },

  showings: {
    createRequest: ({ branchCode, regionCode = '' }, date) =>
      createRequest(date, { brchNo1: branchCode, brchNoListCnt: 1, areaCd1: regionCode, spclbYn1: 'N' }),
    rows: z.object({ movieFormList: field.list }).transform(({ movieFormList }) => movieFormList),
    row: showingRowSchema.transform(toShowingRow),
  },
};
