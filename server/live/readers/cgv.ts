import { z } from 'zod';

import type { ShowingRow } from '../../rows/showingRow';
import * as field from '../fields';
import type { Reader } from '../reader';
import { describeVersion, isOrdinary, isSpecialProjection } from '../versions';

const ORDINARY_GRADE = '01';
const PLAIN_FORMAT = /^2D(\((자막|더빙)\))?$/;
const OPEN = '운영중';

const regionSchema = z.object({ regnGrpNm: field.optionalText, siteList: field.list });
const siteSchema = z.object({
  siteNo: field.branchCode,
  siteNm: field.text,
  bzplcOperStusNm: field.optionalText,
});

const showingRowSchema = z.object({
  siteNo: field.branchCode,
  scnYmd: field.date,
  movNo: field.text,
  movNm: field.text,
  movEnm: field.optionalText,
  movkndDsplNm: field.optionalText,
  movkndDsplEnm: field.optionalText,
  sbtdivNm: field.optionalText,
  sascnsGradNm: field.optionalText,
  sascnsGradCd: field.optionalCode,
  tcscnsGradNm: field.optionalText,
  tcscnsGradCd: field.optionalCode,
  videoAddexpCdNm: field.optionalText,
  iceconYn: field.optionalCode,
  scnsNo: field.text,
  scnsNm: field.optionalText,
  scnsEnm: field.optionalText,
  scnsrtTm: field.startTime,
  scnendTm: field.endTime,
  frSeatCnt: field.count,
  stcnt: field.count,
  cntlYn: field.optionalCode,
});

type CgvRow = z.infer<typeof showingRowSchema>;

function toPath(call: string, query: Record<string, string> = {}): string {
  return `/api/v1/booking/${call}?${new URLSearchParams({ coCd: 'A420', ...query })}`;
}

function hasSpecialGrade(row: CgvRow): boolean {
  return [row.tcscnsGradCd, row.sascnsGradCd].some((grade) => grade !== '' && grade !== ORDINARY_GRADE);
}

// No field marks the pass. All that is known is that special halls are excluded.
function judgeDayPass(row: CgvRow, format: string): boolean | null {
  if (hasSpecialGrade(row)) return false;
  const isPlain = PLAIN_FORMAT.test(format) && row.videoAddexpCdNm === '' && row.iceconYn === 'N';
  return isPlain && row.tcscnsGradCd && row.sascnsGradCd ? true : null;
}

function toShowingRow(row: CgvRow): ShowingRow {
  const version = describeVersion({
    title: row.movNm,
    titleEn: row.movEnm,
    projection: row.movkndDsplNm,

    // `IMAX LASER 2D` already names the hall that CGV classes as 아이맥스.
    halls: [isSpecialProjection(row.movkndDsplNm) ? '' : row.tcscnsGradNm, row.sascnsGradNm],
    isSpecialHall: hasSpecialGrade(row) || !isOrdinary(row.sascnsGradNm),
    language: row.sbtdivNm,
    tags: [row.videoAddexpCdNm],
  });
  return {
    branchCode: row.siteNo,
    date: row.scnYmd,
    filmId: row.movNo,
    ...version,
    terms: [[row.movkndDsplNm, row.movkndDsplEnm]],
    screenId: row.scnsNo,
    screen: row.scnsNm,
    screenEn: row.scnsEnm,
    start: row.scnsrtTm,
    end: row.scnendTm,
    runtimeMin: null,
    seatsLeft: row.cntlYn === 'Y' ? null : row.frSeatCnt,
    seatsTotal: row.stcnt,
    dayPassEligible: judgeDayPass(row, version.format),
  };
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
      .object({ region: z.string(), site: siteSchema })
      .transform(({ region, site }) =>
        (site.bzplcOperStusNm.replaceAll(' ', '') || OPEN) === OPEN
          ? { branchCode: site.siteNo, name: site.siteNm, nameEn: undefined, region }
          : null,
      ),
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
    row: showingRowSchema.transform(toShowingRow),
  },
};
