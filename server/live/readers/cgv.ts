import { z } from 'zod';

import * as field from '../fields';
import type { Reader } from '../reader';
import { toFormat, toSeatsLeft, toTitles } from '../rowRules';

const ORDINARY_GRADE = '01';
const VERSION_IN_TITLE = /[(,]\s*(더빙|자막)\s*[,)]/;

const regionSchema = z.object({ regnGrpNm: field.optionalText, siteList: field.list });

const showingRowSchema = z.object({
  siteNo: field.branchCode,
  scnYmd: field.date,
  movNo: field.text,
  movNm: field.text,
  movEnm: field.optionalText,
  movkndDsplNm: field.optionalText,
  sbtdivNm: field.optionalText,
  sascnsGradNm: field.optionalText,
  sascnsGradCd: field.optionalCode,
  tcscnsGradCd: field.optionalCode,
  videoAddexpCdNm: field.optionalText,
  iceconYn: field.optionalCode,
  scnsNo: field.text,
  scnsNm: field.optionalText,
  scnsrtTm: field.startTime,
  scnendTm: field.endTime,
  frSeatCnt: field.count,
  stcnt: field.count,
  cntlYn: field.optionalCode,
});

function toPath(call: string, query: Record<string, string> = {}): string {
  return `/api/v1/booking/${call}?${new URLSearchParams({ coCd: 'A420', ...query })}`;
}

// No field marks the pass. All that is known is that special halls are excluded.
function judgeDayPass(row: z.infer<typeof showingRowSchema>): boolean | null {
  const grades = [row.tcscnsGradCd, row.sascnsGradCd];
  if (grades.some((grade) => grade !== '' && grade !== ORDINARY_GRADE)) return false;
  const isPlain = row.movkndDsplNm === '2D' && row.videoAddexpCdNm === '' && row.iceconYn === 'N';
  return isPlain && !grades.includes('') ? true : null;
}

// A region that cannot be read counts as one broken row.
function listSites(region: unknown): unknown[] {
  const { data } = regionSchema.safeParse(region);
  return data ? data.siteList.map((site) => ({ site, region: data.regnGrpNm })) : [region];
}

export const cgv: Reader = {
  isSuccess: z.object({ statusCode: field.text }).transform(({ statusCode }) => statusCode === '0'),

  cinemas: {
    createRequest: () => ({ path: toPath('searchRegnList') }),
    rows: z.object({ data: field.list }).transform(({ data }) => data.flatMap(listSites)),
    row: z
      .object({ region: z.string(), site: z.object({ siteNo: field.branchCode, siteNm: field.text }) })
      .transform(({ region, site }) => ({
        branchCode: site.siteNo,
        name: site.siteNm,
        nameEn: undefined,
        region,
      })),
  },

  showings: {
    createRequest: ({ branchCode }, date) => ({
      path: toPath('searchMovScnInfo', {
        siteNo: branchCode,
        scnYmd: field.toCompactDate(date),
        rtctlScopCd: '08',
      }),
    }),
    rows: z.object({ data: field.list }).transform(({ data }) => data),
    row: showingRowSchema.transform((row) => ({
      branchCode: row.siteNo,
      date: row.scnYmd,
      filmId: row.movNo,
      ...toTitles(row.movNm, row.movEnm),
      format: toFormat(
        row.movkndDsplNm,
        [row.sascnsGradNm],
        row.sbtdivNm || VERSION_IN_TITLE.exec(row.movNm)?.[1],
      ),
      screenId: row.scnsNo,
      screen: row.scnsNm,
      start: row.scnsrtTm,
      end: row.scnendTm,
      runtimeMin: null,
      seatsLeft: toSeatsLeft(row.frSeatCnt, row.cntlYn !== 'Y'),
      seatsTotal: row.stcnt,
      dayPassEligible: judgeDayPass(row),
    })),
  },
};
