import { type Chain, type Cinema, type Showing, toStamp } from '@cinema/showtimes';

import type { Plan } from '../src/lib/models';

export const DATE = '2027-01-09';
export const MORNING = Date.parse(`${DATE}T08:00+09:00`);

const cachedAt = new Date(MORNING).toISOString();

export function inventCinema(chain: Chain, branchCode: string, name: string, nameEn: string): Cinema {
  return { id: `${chain}:${branchCode}`, chain, branchCode, name, nameEn, region: '서울', cachedAt };
}

export const RIVERSIDE = inventCinema('A', '1', '강변나루', 'Riverside');
export const OLD_TOWN = inventCinema('B', '1', '옛거리', 'Old Town');
export const HARBOUR = inventCinema('C', '1', '등대항', 'Harbour');

/** `showing('X', '10:00-12:00')`; hours may pass 24. */
export function showing(film: string, times: string, extra: Partial<Showing> = {}): Showing {
  const { cinemaId = RIVERSIDE.id, date = DATE } = extra;
  const [start = 0, end = 0] = times
    .split('-')
    .map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  return {
    id: `${cinemaId}:${date}:${film}:${start}`,
    cinemaId,
    date,
    filmId: film,
    filmTitle: film,
    format: '2D',
    screen: '1관',
    start: toStamp(date, start),
    end: toStamp(date, end),
    runtimeMin: end - start - 10,
    seatsLeft: 42,
    seatsTotal: 200,
    soldOut: false,
    dayPassEligible: null,
    ...extra,
  };
}

export function inventPlan(...showings: Showing[]): Plan {
  return {
    cinema: RIVERSIDE,
    date: DATE,
    showings,
    colorIndexes: showings.map((_, index) => index),
    totalWaitMin: 20,
    meals: [],
    seatsReadAt: cachedAt,
  };
}
