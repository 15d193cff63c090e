import {
  addDays,
  type Chain,
  chainSchema,
  cinemaSchema,
  dateSchema,
  getSeoulDate,
  MINUTE_MS,
} from '@cinema/showtimes';

import { BadRequest } from '../errors';
import type { CinemaKey } from '../source';

const DAYS_AHEAD = 14;

function tidy(input = ''): string {
  return input.normalize('NFKC').replace(/\s/g, '');
}

export function parseChain(input: string): Chain {
  const { data: chain } = chainSchema.safeParse(tidy(input).toUpperCase());
  if (!chain) throw new BadRequest('The chain must be A (CGV), B (Lotte Cinema) or C (Megabox).');
  return chain;
}

/** The branch code keeps its letter case, which only the source can settle. */
export function parseCinemaId(input: string | undefined, chain: Chain): CinemaKey {
  const id = tidy(input).replace(/^./, (letter) => letter.toUpperCase());
  if (!id.startsWith(chain) || !cinemaSchema.shape.id.safeParse(id).success) {
    throw new BadRequest(`cinemaId must be an id from /chains/${chain}/cinemas, of the form ${chain}:1234.`);
  }
  return { chain, branchCode: id.slice(`${chain}:`.length) };
}

export function createDateParser(now: () => number): (input: string | undefined) => string {
  // Working out the range costs more than the rest of a cached reply, so it is done once a minute.
  let range = { minute: NaN, first: '', last: '' };

  return (input) => {
    const date = tidy(input);
    if (!dateSchema.safeParse(date).success) {
      throw new BadRequest('date must be a calendar date, written YYYY-MM-DD.');
    }

    const minute = Math.floor(now() / MINUTE_MS);
    if (minute !== range.minute) {
      const today = getSeoulDate(minute * MINUTE_MS);
      range = { minute, first: addDays(today, -1), last: addDays(today, DAYS_AHEAD) };
    }
    if (date < range.first || date > range.last) {
      throw new BadRequest(`date must be from ${range.first} to ${range.last}.`);
    }
    return date;
  };
}
