import type { Showing } from '@cinema/showtimes';

import type { Term } from './english';

type WorkedOut = 'id' | 'cinemaId' | 'formatEn' | 'start' | 'end' | 'runtimeMin' | 'soldOut';

/** One line of a timetable in no chain's terms. Times are minutes of the business date. */
export type ShowingRow = Omit<Showing, WorkedOut> & {
  branchCode: string | undefined;
  screenId: string;
  start: number;
  end: number | null;
  runtimeMin: number | null;

  /** The chain's own English for parts of `format`. */
  terms?: Term[];
};
