// Invented data in the shapes that the chains send.

import type { Chain } from '@cinema/showtimes';

import { toCompactDate } from '../live/fields';

export const INVENTED_BRANCH = '7001';
export const INVENTED_DATE = '2027-01-09';

const PLAIN_SHOWING = {
  branch: INVENTED_BRANCH,
  date: INVENTED_DATE,
  film: '501',
  title: '종이 달',
  titleEn: 'Paper Moonlight',
  format: '2D',
  screen: 3,
  start: '10:00',
  end: '12:10' as string | null,
  left: 159,
  total: 193,
};

const PLAIN_CINEMA = { branch: INVENTED_BRANCH, name: '물레방아', nameEn: 'Watermill', region: '서울' };

/** `raw` sets fields by the chain's own names. */
type Invented<Plain> = Partial<Plain> & { raw?: Record<string, unknown> };
type InventedShowing = Invented<typeof PLAIN_SHOWING>;
type InventedCinema = Invented<typeof PLAIN_CINEMA>;

const SHOWING_ROWS: Record<Chain, (showing: typeof PLAIN_SHOWING) => object> = {
  A: (showing) => ({
    siteNo: showing.branch,
    scnYmd: toCompactDate(showing.date),
    movNo: showing.film,
    movNm: showing.title,
    movEnm: showing.titleEn,
    movkndDsplNm: showing.format,
    sbtdivNm: null,
    sascnsGradNm: '일반',
    sascnsGradCd: '01',
    tcscnsGradCd: '01',
    videoAddexpCdNm: null,
    iceconYn: 'N',
    scnsNo: `00${showing.screen}`,
    scnsNm: `${showing.screen}관`,
    scnsrtTm: showing.start.replace(':', ''),
    scnendTm: showing.end?.replace(':', ''),
    frSeatCnt: String(showing.left),
    stcnt: String(showing.total),
    cntlYn: 'N',
  }),
  B: (showing) => ({
    CinemaID: Number(showing.branch),
    PlayDt: showing.date,
    RepresentationMovieCode: showing.film,
    MovieCode: showing.film,
    MovieNameKR: showing.title,
    MovieNameUS: showing.titleEn,
    FilmNameKR: showing.format,
    FourDTypeNameKR: null,
    ScreenDivisionNameKR: '일반',
    TranslationDivisionCode: 900,
    ScreenID: 700100 + showing.screen,
    ScreenNameKR: `${showing.screen}관`,
    StartTime: showing.start,
    EndTime: showing.end,
    BookingSeatCount: showing.left,
    TotalSeatCount: showing.total,
    IsBookingYN: 'Y',
  }),
  C: (showing) => ({
    brchNo: showing.branch,
    playDe: toCompactDate(showing.date),
    rpstMovieNo: showing.film,
    rpstMovieNm: showing.title,
    movieEngNm: showing.titleEn,
    playKindNm: showing.format,
    theabKindCd: 'NOR',
    theabNo: `0${showing.screen}`,
    theabExpoNm: `${showing.screen}관`,
    playStartTime: showing.start,
    playEndTime: showing.end,
    moviePlayTime: '120',
    restSeatCnt: showing.left,
    totSeatCnt: showing.total,
    bokdAbleAt: 'Y',
  }),
};

export function inventShowingsReply(chain: Chain, showings: readonly InventedShowing[]): string {
  const rows = showings.map(({ raw, ...showing }) => ({
    ...SHOWING_ROWS[chain]({ ...PLAIN_SHOWING, ...showing }),
    ...raw,
  }));
  const replies = {
    A: { statusCode: 0, statusMessage: '조회 되었습니다.', data: rows },
    B: { IsOK: 'true', PlaySeqs: { Items: rows } },
    C: { statCd: 0, movieFormList: rows },
  };
  return JSON.stringify(replies[chain]);
}

/** Each cinema gets a region entry of its own; their codes count from `0001`. */
export function inventCinemasReply(chain: Chain, invented: readonly InventedCinema[] = [{}]): string {
  const cinemas = invented.map((cinema, index) => ({
    ...PLAIN_CINEMA,
    ...cinema,
    area: { DivisionCode: 1, DetailDivisionCode: String(index + 1).padStart(4, '0') },
  }));
  const replies = {
    A: {
      statusCode: 0,
      data: cinemas.map(({ branch, name, region, raw }) => ({
        regnGrpNm: region,
        siteList: [{ siteNo: branch, siteNm: name, ...raw }],
      })),
    },
    B: {
      IsOK: 'true',
      CinemaDivison: {
        AreaDivisions: { Items: cinemas.map(({ area, region }) => ({ ...area, GroupNameKR: region })) },
      },
      Cinemas: {
        Cinemas: {
          Items: cinemas.map(({ area, branch, name, nameEn, raw }) => ({
            ...area,
            CinemaID: Number(branch),
            CinemaNameKR: name,
            CinemaNameUS: nameEn,
            ...raw,
          })),
        },
      },
    },
    C: {
      statCd: 0,
      areaBrchList: cinemas.map(({ area, branch, name, nameEn, region, raw }) => ({
        brchNo: branch,
        brchNm: name,
        brchEngNm: nameEn,
        areaCd: area.DetailDivisionCode,
        areaCdNm: region,
        brchBokdUnableAt: 'N',
        ...raw,
      })),
    },
  };
  return JSON.stringify(replies[chain]);
}
