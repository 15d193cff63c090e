import type { z } from 'zod';

import { name, version } from '../../package.json';
import type { ShowingRow } from '../rows/showingRow';

export const USER_AGENT = `${name}/${version} (unofficial showtime planner)`;

/** A GET, or with a body a POST. */
export type ChainRequest = { path: string; body?: { type: string; text: string } };

export type CinemaRow = {
  branchCode: string;
  name: string;
  nameEn: string | undefined;
  region: string;
  regionCode?: string;
};

export type ListFormat<Row> = {
  /** Finds the rows in a reply, without judging them. */
  rows: z.ZodType<unknown[]>;

  /** Reads one row. Null leaves it out on purpose. */
  row: z.ZodType<Row | null>;
};

/** All that is particular to one chain. */
export type Reader = {
  /** Whether a reply reports success. */
  isSuccess: z.ZodType<boolean>;
  cinemas: ListFormat<CinemaRow> & { createRequest: (today: string) => ChainRequest };
  showings: ListFormat<ShowingRow> & {
    createRequest: (cinema: Pick<CinemaRow, 'branchCode' | 'regionCode'>, date: string) => ChainRequest;
  };
};
