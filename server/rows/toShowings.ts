import { formatMinutes, type Showing, toStamp } from '@cinema/showtimes';

import { type CinemaKey, toCinemaId } from '../source';
import { isNewTerm, translateFormat, translateScreen } from './english';
import { mergeRows } from './mergeRows';
import type { ShowingRow } from './showingRow';
import { findSlot } from './slots';

/** Two chains list no runtime, so a row that lacks its end takes the film's from another row. */
function findFilmRuntimes(rows: readonly ShowingRow[]): Map<string, number | undefined> {
  const runtimes = new Map<string, number | undefined>();
  for (const row of rows) runtimes.set(row.filmId, runtimes.get(row.filmId) ?? findSlot(row)?.runtimeMin);
  return runtimes;
}

/** A cinema's day, in order of start. `skipped` counts the showings that have no believable end. */
export function toShowings(
  allRows: readonly ShowingRow[],
  cinema: CinemaKey,
  date: string,
): { showings: Showing[]; skipped: number } {
  const cinemaId = toCinemaId(cinema);
  const rows = mergeRows(
    allRows.filter((row) => row.date === date && (row.branchCode ?? cinema.branchCode) === cinema.branchCode),
  );
  const filmRuntimes = findFilmRuntimes(rows);

  // A format is one version to choose, so it reads the same even where a row lacks its English.
  const termsByFormat = new Map(
    rows
      .map(({ format, terms = [] }) => [format, terms.filter(isNewTerm)] as const)
      .filter(([, terms]) => terms.length > 0),
  );

  const showings = rows.flatMap((row): Showing | [] => {
    const slot = findSlot(row, filmRuntimes.get(row.filmId));
    if (!slot) return [];
    return {
      id: [cinemaId, date, row.screenId, formatMinutes(row.start), row.filmId].join(':'),
      cinemaId,
      date,
      filmId: row.filmId,
      filmTitle: row.filmTitle,
      filmTitleEn: row.filmTitleEn,
      format: row.format,
      formatEn: translateFormat(row.format, termsByFormat.get(row.format) ?? []),
      screen: row.screen,
      screenEn: translateScreen(row.screen, row.screenEn),
      specialHall: row.specialHall || undefined,
      start: toStamp(date, row.start),
      end: toStamp(date, slot.end),
      runtimeMin: slot.runtimeMin,
      seatsLeft: row.seatsLeft,
      seatsTotal: row.seatsTotal,
      soldOut: row.seatsLeft === 0,
      dayPassEligible: row.dayPassEligible,
    };
  });

  showings.sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
  return { showings, skipped: rows.length - showings.length };
}
