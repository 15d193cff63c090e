import { z } from 'zod';

import { keepIfEnglish } from '../../rows/english';
import type { ShowingRow } from '../../rows/showingRow';
import * as field from '../fields';
import { type ChainRequest, type Reader, USER_AGENT } from '../reader';
import { describeVersion, isOrdinary } from '../versions';

// The other division lists the same cinemas again, by hall type.
const REGIONAL_DIVISION = '1';
const LANGUAGES = new Map([
  ['100', '자막'],
  ['50', '더빙'],
]);

// Art-house screens have a type of their own, but are not among the chain's special halls.
const ART_HOUSE = /^아르떼/;

const itemsSchema = z
  .object({ Items: field.list })
  .nullable()
  .transform((group) => group?.Items ?? []);

const areaSchema = z.object({
  DivisionCode: field.optionalText,
  DetailDivisionCode: field.text,
  GroupNameKR: field.text,
});

const cinemaRowSchema = z.object({
  DivisionCode: field.text,

  // Always four digits, also where it comes as a number.
  DetailDivisionCode: field.text.transform((code) => code.padStart(4, '0')),
  CinemaID: field.branchCode,
  CinemaNameKR: field.text,
  CinemaNameUS: field.optionalText,
});

const showingRowSchema = z.object({
  CinemaID: field.optionalCode,
  PlayDt: field.date,
  RepresentationMovieCode: field.text,
  MovieNameKR: field.text,
  MovieNameUS: field.optionalText,
  FilmNameKR: field.optionalText,
  FourDTypeNameKR: field.optionalText,
  FourDTypeNameUS: field.optionalText,
  ScreenDivisionNameKR: field.optionalText,
  ScreenDivisionNameUS: field.optionalText,
  AccompanyTypeNameKR: field.optionalText,
  AccompanyTypeNameUS: field.optionalText,
  TranslationDivisionCode: field.optionalText,
  ScreenID: field.text,
  ScreenNameKR: field.optionalText,
  ScreenNameUS: field.optionalText,
  StartTime: field.startTime,
  EndTime: field.endTime,

  // Seats left, whatever the name suggests.
  BookingSeatCount: field.count,
  TotalSeatCount: field.count,
  IsBookingYN: field.optionalCode,
});

type LotteRow = z.infer<typeof showingRowSchema>;

function createRequest(MethodName: string, keys: Record<string, string> = {}): ChainRequest {
  const paramList = JSON.stringify({
    MethodName,
    channelType: 'HO',
    osType: 'W',
    osVersion: USER_AGENT,
    memberOnNo: '0',
    ...keys,
  });
  return {
    path: '/LCWS/Ticketing/TicketingData.aspx',
    body: { type: 'application/x-www-form-urlencoded', text: String(new URLSearchParams({ paramList })) },
  };
}

function nameRegions(areas: unknown[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const { data: area } of areas.map((item) => areaSchema.safeParse(item))) {
    if (area && (area.DivisionCode || REGIONAL_DIVISION) === REGIONAL_DIVISION) {
      names.set(area.DetailDivisionCode.padStart(4, '0'), area.GroupNameKR);
    }
  }
  return names;
}

function findSeatsLeft({ IsBookingYN, BookingSeatCount }: LotteRow): number | null {
  if (IsBookingYN === 'E') return 0;
  return (IsBookingYN || 'Y') === 'Y' ? BookingSeatCount : null;
}

function toShowingRow(row: LotteRow): ShowingRow {
  const halls = [row.FourDTypeNameKR, row.ScreenDivisionNameKR];
  return {
    branchCode: row.CinemaID || undefined,
    date: row.PlayDt,
    filmId: row.RepresentationMovieCode,
    ...describeVersion({
      title: row.MovieNameKR,
      titleEn: row.MovieNameUS,
      projection: row.FilmNameKR,
      halls,
      isSpecialHall: halls.some((hall) => !isOrdinary(hall) && !ART_HOUSE.test(hall)),
      language: LANGUAGES.get(row.TranslationDivisionCode),
      tags: [row.AccompanyTypeNameKR],
    }),
    terms: [
      [row.FourDTypeNameKR, row.FourDTypeNameUS],
      [row.ScreenDivisionNameKR, row.ScreenDivisionNameUS],
      [row.AccompanyTypeNameKR, row.AccompanyTypeNameUS],
    ],
    screenId: row.ScreenID,
    screen: row.ScreenNameKR,
    screenEn: row.ScreenNameUS,
    start: row.StartTime,
    end: row.EndTime,
    runtimeMin: null,
    seatsLeft: findSeatsLeft(row),
    seatsTotal: row.TotalSeatCount,
    dayPassEligible: null,
  };
}

export const lotte: Reader = {
  isSuccess: z.object({ IsOK: field.text }).transform(({ IsOK }) => IsOK.toLowerCase() === 'true'),

  cinemas: {
    createRequest: () => createRequest('GetTicketingPageTOBE'),
    rows: z
      .object({
        Cinemas: z.object({ Cinemas: itemsSchema }),
        CinemaDivison: z.object({ AreaDivisions: itemsSchema }),
      })
      .transform(({ Cinemas, CinemaDivison }) => {
        const regions = nameRegions(CinemaDivison.AreaDivisions);
        return Cinemas.Cinemas.map((cinema) => ({ cinema, regions }));
      }),
    row: z
      .object({ cinema: cinemaRowSchema, regions: z.map(z.string(), z.string()) })
      .transform(({ cinema, regions }) =>
        cinema.DivisionCode === REGIONAL_DIVISION
          ? {
              branchCode: cinema.CinemaID,
              name: cinema.CinemaNameKR,
              nameEn: keepIfEnglish(cinema.CinemaNameUS),
              region: regions.get(cinema.DetailDivisionCode) ?? '',
              regionCode: cinema.DetailDivisionCode,
            }
          : null,
      ),
  },

  showings: {
    createRequest: ({ branchCode, regionCode }, date) =>
      createRequest('GetPlaySequence', {
        playDate: date,
        cinemaID: [REGIONAL_DIVISION, regionCode, branchCode].join('|'),
        representationMovieCode: '',
      }),
    rows: z.object({ PlaySeqs: itemsSchema }).transform(({ PlaySeqs }) => PlaySeqs),
    row: showingRowSchema.transform(toShowingRow),
  },
};
