import { z } from 'zod';

import type { ShowingRow } from '../../showingRows';
import * as field from '../fields';
import { type ChainRequest, type Reader, USER_AGENT } from '../reader';
import { keepIfEnglish, toFormat, toSeatsLeft, toTitles } from '../rowRules';

// The other division lists the same cinemas again, by hall type.
const REGIONAL_DIVISION = '1';
const VERSIONS = new Map([
  ['100', '자막'],
  ['50', '더빙'],
]);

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
  ScreenDivisionNameKR: field.optionalText,
  TranslationDivisionCode: field.optionalText,
  ScreenID: field.text,
  ScreenNameKR: field.optionalText,
  StartTime: field.startTime,
  EndTime: field.endTime,

  // Seats left, whatever the name suggests.
  BookingSeatCount: field.count,
  TotalSeatCount: field.count,
  IsBookingYN: field.optionalCode,
});

function createRequest(MethodName: string, keys: Record<string, string>): ChainRequest {
  const paramList = JSON.stringify({
    MethodName,
    channelType: 'HO',
    osType: 'W',
    osVersion: USER_AGENT,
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

// A class with unknown seats may have some, so it keeps the showing from being sold out.
function addSeats(first: number | null, second: number | null): number | null {
  return first === null || second === null ? first || second || null : first + second;
}

function mergeSeatClasses(first: ShowingRow, second: ShowingRow): ShowingRow {
  return {
    ...((second.seatsTotal ?? 0) > (first.seatsTotal ?? 0) ? second : first),
    seatsLeft: addSeats(first.seatsLeft, second.seatsLeft),
    seatsTotal: addSeats(first.seatsTotal, second.seatsTotal),
  };
}

export const lotte: Reader = {
  isSuccess: z.object({ IsOK: field.text }).transform(({ IsOK }) => IsOK.toLowerCase() === 'true'),

  cinemas: {
    createRequest: () => createRequest('GetTicketingPageTOBE', { memberOnNo: '0' }),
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
    needsRegionCode: true,
    createRequest: ({ branchCode, regionCode }, date) =>
      createRequest('GetPlaySequence', {
        playDate: date,
        cinemaID: [REGIONAL_DIVISION, regionCode, branchCode].join('|'),
        representationMovieCode: '',
      }),
    rows: z.object({ PlaySeqs: itemsSchema }).transform(({ PlaySeqs }) => PlaySeqs),
    row: showingRowSchema.transform((row) => ({
      branchCode: row.CinemaID || undefined,
      date: row.PlayDt,
      filmId: row.RepresentationMovieCode,
      ...toTitles(row.MovieNameKR, row.MovieNameUS),
      format: toFormat(
        row.FilmNameKR,
        [row.FourDTypeNameKR, row.ScreenDivisionNameKR],
        VERSIONS.get(row.TranslationDivisionCode),
      ),
      screenId: row.ScreenID,
      screen: row.ScreenNameKR,
      start: row.StartTime,
      end: row.EndTime,
      runtimeMin: null,
      seatsLeft: row.IsBookingYN === 'E' ? 0 : toSeatsLeft(row.BookingSeatCount, row.IsBookingYN === 'Y'),
      seatsTotal: row.TotalSeatCount,
      dayPassEligible: null,
    })),
    mergeRows: mergeSeatClasses,
  },
};
